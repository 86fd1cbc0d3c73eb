// Writes the Hanja font that tiles and the chart sheet share: the ten stems and twelve branches of Noto Serif KR Bold.
//   node scripts/subset-hanja.mjs NotoSerifKR_700Bold.ttf
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const CHARACTERS = '甲乙丙丁戊己庚辛壬癸子丑寅卯辰巳午未申酉戌亥';
// Names, copyright and licence: the Open Font License asks that they travel with the font.
const NAME_IDS = [0, 1, 2, 4, 6, 13, 14];

const font = await subsetFont(readFileSync(process.argv[2]), CHARACTERS, {
  targetFormat: 'sfnt',
  preserveNameIds: NAME_IDS,
  noLayoutClosure: true,
});
writeFileSync(new URL('../assets/hanja.ttf', import.meta.url), font);
writeFileSync(
  new URL('../sheet/hanja-font.generated.ts', import.meta.url),
  `// Written by scripts/subset-hanja.mjs from Noto Serif KR (SIL Open Font License 1.1).\nexport const HANJA_FONT_BASE64 =\n  '${font.toString('base64')}';\n`,
);
