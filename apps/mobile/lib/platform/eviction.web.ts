import { create } from 'zustand';

export const useMayBeEvicted = create<boolean>(() => false);

/** Asks the browser not to clear this site's storage when space is short, or the site has gone unused. */
export async function askToKeepStorage(): Promise<void> {
  useMayBeEvicted.setState(!(await navigator.storage.persist()));
}
