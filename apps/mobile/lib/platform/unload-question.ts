/** A phone has no reload, and no tab to close. */
export const useUnloadQuestion: (unsaved: boolean) => void = () => {};
