// A page cannot ask for the device's passcode, so the lock is never offered.
export const CAN_LOCK = false;
export const askOwner = async () => 'noPasscode';
export const hideFromSwitcher = async () => {};
