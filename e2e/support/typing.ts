// Text goes in as a person enters it, since a field that acts at each key can be right for a pasted text and wrong for a typed one.

const SYLLABLE = /[가-힣]/;
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const KEYS = { '\b': 'Backspace', '\n': 'Enter' };

/** What an input method shows on the way to a syllable: ㅎ, 하, 한. */
function stagesOf(syllable) {
  const jamo = syllable.normalize('NFD');
  return new Set([INITIALS[jamo.charCodeAt(0) - 0x1100], jamo.slice(0, 2).normalize('NFC'), syllable]);
}

/** Types at the caret, key by key. `\b` is a backspace, and each Hangul syllable is composed. */
export async function typeKeys(page, text) {
  const inputMethod = await page.context().newCDPSession(page);
  for (const key of text) {
    if (SYLLABLE.test(key)) {
      for (const stage of stagesOf(key))
        await inputMethod.send('Input.imeSetComposition', { text: stage, selectionStart: 1, selectionEnd: 1 });
      await page.keyboard.insertText(key);
    } else await (key in KEYS ? page.keyboard.press(KEYS[key]) : page.keyboard.type(key));
  }
  await inputMethod.detach();
}

/** Erases what the field holds, and types this in its place. */
export async function retype(field, text) {
  await field.clear();
  await typeKeys(field.page(), text);
}
