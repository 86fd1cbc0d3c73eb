/** A phone never clears an app's documents. */
export const useMayBeEvicted: () => boolean = () => false;

export const askToKeepStorage: () => Promise<void> = async () => {};
