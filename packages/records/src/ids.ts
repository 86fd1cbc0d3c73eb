import { v5 } from 'uuid';

/** The same name within the same UUID gives the same id on every device, so that nothing is made twice. */
export const derivedId = (within: string, name: string): string => v5(name, within);
