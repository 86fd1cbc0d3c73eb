// A page that is going cannot wait for SQLite's worker, but it can write to localStorage.
const prefixOf = (accountId: string) => `last-words.${accountId}.`;

/** When the page goes, stores what `give` gives for the next launch. Returns the function that stops it. */
export function leaveLastWords(accountId: string, give: () => { id: string } | null): () => void {
  function leave() {
    const words = give();
    if (!words) return;
    const key = prefixOf(accountId) + words.id;
    localStorage.setItem(key, JSON.stringify(words));
    // The browser may bring the same page back, which then writes for itself.
    addEventListener('pageshow', () => localStorage.removeItem(key), { once: true });
  }
  addEventListener('pagehide', leave);
  return () => removeEventListener('pagehide', leave);
}

/** Hands each to `keep`, and forgets it once that has worked. */
export async function takeLastWords<Words>(accountId: string, keep: (words: Words) => Promise<unknown>): Promise<void> {
  for (const [key, json] of Object.entries<string>(localStorage)) {
    if (key.startsWith(prefixOf(accountId))) await keep(JSON.parse(json)).then(() => localStorage.removeItem(key));
  }
}
