// Writes the icon font and its code points: those of Ionicons' 1,300 whose names stand in quotes in a screen.
// Run it when the type checker does not know a new icon's name:
//   node scripts/subset-icons.mjs
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const path = (...parts) => join(import.meta.dirname, '..', ...parts);
const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const screens = ['app', 'components']
  .flatMap((folder) => readdirSync(path(folder), { recursive: true }).map((file) => path(folder, file)))
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('');
const used = Object.entries(JSON.parse(readFileSync(path(IONICONS, 'glyphmaps/Ionicons.json')))).filter(([name]) =>
  new RegExp(`['"]${name}['"]`).test(screens),
);

const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
const font = readFileSync(path(IONICONS, 'Fonts/Ionicons.ttf'));
writeFileSync(
  path('assets/icons.ttf'),
  await subsetFont(font, characters, { targetFormat: 'sfnt', preserveNameIds: [6] }),
);
writeFileSync(
  path('components/ui/icons.generated.ts'),
  `// Written by scripts/subset-icons.mjs from Ionicons (MIT).\nexport const ICONS = ${JSON.stringify(Object.fromEntries(used), null, 2)};\n`,
);
