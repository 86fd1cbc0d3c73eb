// What passes between a picker and the Add chart that it opens. In the address, a name would stay in a browser's history.
let sought = '';
const added: string[] = [];

/** A search by number or by initials is no name. */
export const handOn = (query: string) => void (sought = /[\dㄱ-ㅣ]/.test(query) ? '' : query.trim());

export const soughtName = () => sought;

export const handBack = (clientIds: string[]) => void added.push(...clientIds);

/** Gives them once. */
export const takeAdded = () => added.splice(0);
