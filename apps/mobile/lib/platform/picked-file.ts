/** Gives nothing if the picker was closed. `checkSize` throws to refuse a file before it is read. */
export type PickFile = (checkSize: (bytes: number) => void) => Promise<{ name: string; bytes: Uint8Array } | undefined>;

/** Hears of each file that is dropped on the window, until the function returned is called. */
export type OnDroppedFile = (handler: (dropped: PickFile) => void) => () => void;
