// On a phone the router draws its own scenes, with the platform's transitions and gestures.
export const stackLayout = undefined;
export const tabsLayout = undefined;
