// The clients that Add chart hands back to the picker from which it was opened.
const added: string[] = [];

export const handBack = (clientIds: string[]) => void added.push(...clientIds);

/** Gives them once. */
export const takeAdded = () => added.splice(0);
