/** A browser has no keychain. Its storage is at least private to this origin, like the database beside it. */
export const vault = {
  read: async (key: string) => localStorage.getItem(key),
  write: async (key: string, value: string) => localStorage.setItem(key, value),
  remove: async (key: string) => localStorage.removeItem(key),
};
