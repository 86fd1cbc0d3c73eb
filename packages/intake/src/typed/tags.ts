/** A # parts tags where it begins a word, and all through a run that began with one (#소개#단골). Not in "C# developer". */
const splitAtHashes = (text: string) => text.split(text.trimStart().startsWith('#') ? /(?:^|\s)#|#(?=\S)/ : /\s#/);

/** The distinct tags of text parted by commas, lines or hashes. */
export function splitTags(text: string): string[] {
  const tags = text.split(/[,，、\n]/).flatMap(splitAtHashes);
  return [...new Set(tags.map((tag) => tag.trim().normalize('NFC')).filter(Boolean))];
}
