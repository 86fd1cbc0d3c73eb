/** A phone has the whole app, and gets the next release from its store. */
export const keepReleaseOffline: () => void = () => {};

export const useNewRelease: () => (() => void) | undefined = () => undefined;
