// Writes the bundled tables: `pnpm --filter @saju/engine generate`.
import { writeFileSync } from 'node:fs';
import { equationOfTimeTable } from './equation-of-time';
import { lunarYearsTable } from './lunar-years';
import { placesTable, placeZones } from './places';
import { solarTermsTable } from './solar-terms';
import { zonesTable } from './zones';

const tables = {
  'solar-terms': solarTermsTable(),
  'lunar-years': lunarYearsTable(),
  'equation-of-time': equationOfTimeTable(),
  places: placesTable(),
  zones: zonesTable(placeZones()),
};

for (const [name, source] of Object.entries(tables)) {
  const file = new URL(`../src/tables/${name}.generated.ts`, import.meta.url);
  writeFileSync(file, `// Written by generate/${name}.ts. Do not edit.\n${source}`);
  console.log(`${name}: ${source.length} characters`);
}
