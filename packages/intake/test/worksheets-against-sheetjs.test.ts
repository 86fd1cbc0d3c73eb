// Our streaming .xlsx reader against SheetJS, over workbooks that SheetJS wrote and that were then respelled.
import { expect, test } from 'bun:test';
import { read, SSF } from '@e965/xlsx';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { readWorksheets } from '../src/files/read-worksheets';
import { workbook } from './files';

/** Each format, and the one in which we must give its values. */
const DATES = {
  'yyyy"년" m"월" d"일"': 'yyyy-mm-dd',
  'm/d/yy': 'yyyy-mm-dd',
  'dddd, mmmm d, yyyy;@': 'yyyy-mm-dd',
  'yy/mm/dd h:mm AM/PM': 'yyyy-mm-dd hh:mm',
  'mm"월" dd"일"': 'm"월" d"일"',
  'd-mmm': 'm"월" d"일"',
  'm/d h:mm': 'm"월" d"일" hh:mm',
  'mmm-yy': 'yyyy"년" m"월"',
};
const TIMES = { 'h:mm': 'hh:mm', 'h:mm:ss AM/PM': 'hh:mm', 'h"시" mm"분"': 'hh:mm' };

const number = (value, formats) => fc.record({ t: fc.constant('n'), v: value, z: fc.constantFrom(...formats) });
const time = fc.nat(1439).map((minutes) => minutes / 1440);
const moment = fc.tuple(fc.integer({ min: 61, max: 50_000 }), time).map(([day, part]) => day + part);
const piece = fc.constantFrom('성춘향', '😀', ' ', '\n', '<t>', '&', '"', "'", '=1', '010', '\x01', '陰');
const cell = fc.oneof(
  fc.constant(null),
  fc.boolean(),
  fc.array(piece, { minLength: 1, maxLength: 4 }).map((pieces) => pieces.join('')),
  number(fc.integer({ min: -999, max: 99_999_999 }), ['General', '000000', '0.00', '#,##0', '000-0000-0000']),
  number(moment, Object.keys(DATES)),
  number(time, Object.keys(TIMES)),
);
const sheet = fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 5 }).map((rows) => [['첫 칸'], ...rows]);

const edit = (pattern, from, to) => (parts) =>
  parts.map(([name, xml]) => [name, pattern.test(name) ? xml.replace(from, to) : xml]);
const rename = (change) => (parts) => parts.map(([name, xml]) => [change(name), xml]);

/** Other programs' ways to write the same workbook. */
const RESPELLINGS = [
  edit(/workbook.xml$/, '</workbook>', '<extLst><ext><x15:workbookPr chartTrackingRefBase="1"/></ext></extLst>$&'),
  edit(
    /styles/,
    /(<cellXfs[^>]*>)(<xf[^>]*>)/,
    '$1<mc:AlternateContent><mc:Choice Requires="hs">$2</mc:Choice><mc:Fallback>$2</mc:Fallback></mc:AlternateContent>',
  ),
  edit(/sheet\d|shared|styles/, /<(\/?)(?=\w+[ />])/g, '<$1x:'),
  edit(/sheet\d/, /<(\/?(x:)?(row|c))\b/g, '\n  <$1'),
  edit(/workbook.xml.rels/, /Target="/g, 'Target="../xl/'),
  (parts) => parts.filter(([name]) => !/theme|docProps|Content_Types/.test(name)),
  (parts) => parts.filter(([name]) => !name.endsWith('workbook.xml.rels')),
  (parts) => rename((name) => name.replace('xl/', ''))(edit(/rels$/, /(\.\.\/)?xl\//g, '')(parts)),
  rename((name) => name.replace('styles', 'Styles').replace('shared', 'Shared')),
  rename((name) => name.replaceAll('/', '\\')),
];

async function respelled(bytes, changes, [encoding, addBOM]) {
  const files = (await JSZip.loadAsync(bytes)).file(/./);
  const parts = await Promise.all(files.map(async (file) => [file.name, await file.async('string')]));
  const zip = new JSZip();
  for (const [name, xml] of changes.reduce((all, change) => change(all), parts))
    zip.file(name, iconv.encode(xml, encoding, { addBOM }));
  return zip.generateAsync({ type: 'uint8array' });
}

function bySheetJs(bytes, date1904) {
  const shown = ({ t, v, z, w } = { w: '' }) =>
    t === 'n' && (DATES[z] ?? TIMES[z]) ? SSF.format(DATES[z] ?? TIMES[z], v, { date1904 }) : w;
  return Object.entries(read(bytes, { dense: true, cellNF: true }).Sheets).map(([name, { '!data': data }]) => ({
    name,
    rows: data
      .map((cells, index) => ({ number: index + 1, cells: Array.from(cells, shown) }))
      .filter((row) => row?.cells.join('').trim()),
  }));
}

test('a workbook reads as SheetJS reads it, however it is spelled', async () => {
  const property = fc.asyncProperty(
    fc.record({ 고객: sheet, 'A & B': sheet }),
    fc.record({ date1904: fc.boolean(), bookSST: fc.boolean() }),
    fc.subarray(RESPELLINGS),
    fc.tuple(fc.constantFrom('utf8', 'utf16le', 'utf16be'), fc.boolean()),
    async (sheets, options, changes, encoding) => {
      const bytes = workbook(sheets, options);
      const ours = await readWorksheets(await respelled(bytes, changes, encoding));
      expect(
        ours.map(({ name, rows }) => ({ name, rows: rows.map(({ number, cells }) => ({ number, cells })) })),
      ).toEqual(bySheetJs(bytes, options.date1904));
    },
  );
  await fc.assert(property, { seed: 24, numRuns: 200 });
}, 60_000);
