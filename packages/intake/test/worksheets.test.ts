import { describe, expect, test } from 'bun:test';
import { CFB } from '@e965/xlsx';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { FILE_LIMITS } from '../src';
import { readWorksheets } from '../src/files/read-worksheets';
import { sample, utf8, workbook } from './files';

const cellsOf = async (bytes) => (await readWorksheets(bytes))[0].rows.map(({ cells }) => cells);
const refusal = (bytes) =>
  readWorksheets(bytes).then(
    () => 'read',
    ({ code, row }) => (row ? `${code} ${row}` : code),
  );

/** A workbook with one part rewritten. */
async function withPart(path, change, rows = [['a']]) {
  const zip = await JSZip.loadAsync(workbook({ S: rows }));
  zip.file(path, change(await zip.file(path).async('string')));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}
const withRows = (xml, rows) =>
  withPart(
    'xl/worksheets/sheet1.xml',
    (sheet) => sheet.replace(/<sheetData>.*<\/sheetData>/, () => `<sheetData>${xml}</sheetData>`),
    rows,
  );

function container(stream, content = new Uint8Array(64)) {
  const file = CFB.utils.cfb_new();
  CFB.utils.cfb_add(file, stream, content);
  return new Uint8Array(CFB.write(file, { type: 'array' }));
}

describe.each(['xlsx', 'biff8'])('a workbook in %s', (bookType) => {
  const number = (v, z) => ({ t: 'n', v, z });

  test('gives dates and times by their serial, and other numbers as shown', async () => {
    const row = [
      number(19804, 'yyyy"년" m"월" d"일"'),
      number(31973 + 10 / 24, 'yyyy-mm-dd h:mm'),
      number(31973.5, 'm/d/yy'),
      number(0.3958333333, '[$-412]AM/PM h:mm'),
      number(1, '[h]:mm'),
      number(50314, '000000'),
      number(9.3, '0.00'),
      number(1000001234, '0.00E+00'),
      0.1 + 0.2,
    ];
    expect(await cellsOf(workbook({ S: [row] }, { bookType }))).toEqual([
      ['1954-03-21', '1987-07-15 10:00', '1987-07-15', '09:30', '24:00', '050314', '9.30', '1000001234', '0.3'],
    ]);
  });

  test('counts from 1904 where it says so', async () => {
    expect(await cellsOf(workbook({ S: [[number(30511, 'yyyy-mm-dd')]] }, { bookType, date1904: true }))).toEqual([
      ['1987-07-15'],
    ]);
  });

  test('gives a date that hides its year as shown, with the whole date beside it', async () => {
    const [{ rows }] = await readWorksheets(workbook({ S: [['a', number(46218, 'mm"월" dd"일"')]] }, { bookType }));
    expect(rows).toEqual([{ number: 1, cells: ['a', '7월 15일'], wholeDates: { 1: '2026-07-15' } }]);
  });

  test('gives a cell merged downwards to each of its rows, and numbers rows as shown', async () => {
    const rows = [['성춘향', '첫째'], [], [null, '둘째'], [null, '셋째']];
    const [{ rows: read }] = await readWorksheets(workbook({ Empty: [], S: rows }, { bookType, merges: ['A1:A3'] }));
    expect(read).toEqual([
      { number: 1, cells: ['성춘향', '첫째'] },
      { number: 3, cells: ['성춘향', '둘째'] },
      { number: 4, cells: ['', '셋째'] },
    ]);
  });
});

test('the built-in date formats of Korean Excel are dates', async () => {
  const rows = [[{ t: 'n', v: 31973, z: 'm/d/yy' }]];
  const bytes = await withPart('xl/styles.xml', (xml) => xml.replace('numFmtId="14"', 'numFmtId="31"'), rows);
  expect(await cellsOf(bytes)).toEqual([['1987-07-15']]);
});

test('dates and times in ISO spelling are rounded to the second, as a spreadsheet shows them', async () => {
  const values = ['1987-07-15T09:59:59.9999Z', '1987-07-15T00:00:00.000', '09:30:00.0000000000', '1899-12-30T23:05:00'];
  const xml = `<row>${values.map((value) => `<c t="d"><v>${value}</v></c>`).join('')}</row>`;
  expect(await cellsOf(await withRows(xml))).toEqual([['1987-07-15 10:00', '1987-07-15', '09:30', '23:05']]);
});

test('a stray cell far to the right is kept, beside the table', async () => {
  const xml = '<row><c><v>1</v></c><c><v>2</v></c></row><row><c><v>3</v></c><c r="XFD2"><v>4</v></c></row>';
  expect(await cellsOf(await withRows(xml))).toEqual([
    ['1', '2'],
    ['3', '', '4'],
  ]);
});

test('a missing part refuses a workbook only if its cells depend on it', async () => {
  async function without(path, cell) {
    const zip = await JSZip.loadAsync(workbook({ S: [[cell]], T: [[1]] }));
    return refusal(await zip.remove(path).generateAsync({ type: 'uint8array' }));
  }
  expect(await without('xl/worksheets/sheet2.xml', 'a')).toBe('read');
  expect(await without('xl/sharedStrings.xml', 1)).toBe('read');
  expect(await without('xl/styles.xml', 'a')).toBe('read');
  expect(await without('xl/sharedStrings.xml', 'a')).toBe('damaged');
  expect(await without('xl/styles.xml', { t: 'n', v: 31203, z: 'm/d/yy' })).toBe('damaged');
});

test('rich text, phonetic guides, formulas, prefixes and cells without an address are read', async () => {
  const xml = `<x:row><x:c t="inlineStr"><x:is><x:r><x:t>성</x:t></x:r><x:r><x:t>춘향</x:t></x:r><x:rPh><x:t>guide</x:t></x:rPh></x:is></x:c>
    <x:c/><x:c t="str"><x:f>A1</x:f><x:v>a &amp; b_x000D_\r\nc</x:v></x:c><x:c t="b"><x:v>1</x:v></x:c></x:row>`;
  expect(await cellsOf(await withRows(xml))).toEqual([['성춘향', '', 'a & b\r\nc', 'TRUE']]);
});

describe('text', () => {
  const TABLE = [
    ['이름', '성별', '메모'],
    ['똠방각하', '남', '한 줄, "둘"\n세 줄'],
  ];
  const text = (separator, end) =>
    TABLE.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(separator)).join(end);

  test.each([
    ['cp949', ',', '\r\n', false],
    ['utf8', ',', '\n', false],
    ['utf8', ';', '\r', true],
    ['utf16le', '\t', '\r\n', true],
    ['utf16be', '\t', '\n', true],
  ])('in %s with %j and %j', async (encoding, separator, end, addBOM) => {
    expect(await cellsOf(iconv.encode(text(separator, end), encoding, { addBOM }))).toEqual(TABLE);
  });

  test('is the same across the blocks in which it is read', async () => {
    const lines = Array.from({ length: 30_000 }, (_, index) => `성춘향${index},여,"가\r\n""나"""`);
    const [{ rows }] = await readWorksheets(utf8(lines.join('\r\n')));
    expect(rows).toEqual(lines.map((_, index) => ({ number: index + 1, cells: [`성춘향${index}`, '여', '가\n"나"'] })));
  });
});

describe('a refusal names its cause', () => {
  test('a password', async () => {
    expect(await refusal(container('EncryptedPackage'))).toBe('password');
    // The old format's first record, then the one that starts its encryption.
    const begin = [0x09, 0x08, 16, 0, 0, 6, 5, 0, ...Array(12).fill(0)];
    expect(await refusal(container('Workbook', Uint8Array.from([...begin, 0x2f, 0, 6, 0, 0, 0, 1, 2, 3, 4])))).toBe(
      'password',
    );
  });

  test('another kind of file', async () => {
    const png = Uint8Array.from([
      0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72, 68, 82, 0, 0, 0, 1, 0, 0, 0, 1, 8, 6,
    ]);
    const files = [
      png,
      utf8('%PDF-1.7\n1 0 obj'),
      utf8('<html><table>'),
      utf8('[{"a":1}]'),
      container('HwpSummaryInformation'),
    ];
    for (const file of [...files, workbook({ S: [['a']] }, { bookType: 'ods' })])
      expect(await refusal(file)).toBe('otherKind');
  });

  test('an empty or cut-off file', async () => {
    expect(await refusal(new Uint8Array())).toBe('empty');
    expect(await refusal(utf8(',,\n \n'))).toBe('empty');
    expect(await refusal(sample('visits.xlsx').subarray(0, 3000))).toBe('damaged');
  });

  test('the row of an unclosed quote or of an unknown encoding', async () => {
    expect(await refusal(utf8('a,b,c\n1,"2,3\n4,5,6'))).toBe('openQuote 2');
    expect(await refusal(utf8('a,b,c\n1,"봄에" 다시,3\n4,5,6\n7,"8",9'))).toBe('openQuote 2');
    expect(await refusal(iconv.encode('name,gender,note\nAnna,F,x\nZoë,F,x', 'latin1'))).toMatch(
      /encoding 3|otherKind/,
    );
  });

  test('each limit', async () => {
    expect(FILE_LIMITS.rows).toBeGreaterThanOrEqual(100_000);
    expect(await refusal(utf8('a,b,c\n'.repeat(FILE_LIMITS.rows)))).toBe('read');
    expect(await refusal(utf8('a,b,c\n'.repeat(FILE_LIMITS.rows + 1)))).toBe('rows');
    expect(await refusal(utf8('a,'.repeat(201)))).toBe('columns');
    expect(await refusal(new Uint8Array(250_000_001))).toBe('fileMegabytes');
  }, 30_000);

  test('the unpacked size, as declared or through one shared text', async () => {
    const bytes = Buffer.from(workbook({ S: [['a']] }));
    // In the archive's directory, an entry's unpacked size stands 22 bytes before its name.
    bytes.writeUInt32LE(3_000_000_000, bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
    expect(await refusal(bytes)).toBe('unpackedMegabytes');
    const row = '<row><c t="s"><v>0</v></c></row>';
    expect(await refusal(await withRows(row.repeat(11_000), [['가'.repeat(30_000)]]))).toBe('characters');
  });

  test('what the whole workbook expands to, over its worksheets or through a merge', async () => {
    const zip = await JSZip.loadAsync(workbook({ A: [[1]], B: [[1]] }));
    const rows = '<row><c r="GR1"><v>1</v></c></row>'.repeat(30_000);
    for (const { name } of zip.file(/sheet\d/)) zip.file(name, `<worksheet><sheetData>${rows}</sheetData></worksheet>`);
    expect(await refusal(await zip.generateAsync({ type: 'uint8array' }))).toBe('cells');

    const merged = [[1, '가'.repeat(5000)], ...Array(50_000).fill([1])];
    expect(await refusal(workbook({ S: merged }, { merges: ['B1:B50001'] }))).toBe('characters');
  }, 30_000);
});

test('a pace that throws ends the reading with its own error', async () => {
  const stop = new Error('cancelled');
  for (const name of ['visits.xlsx', 'split-columns.xls', 'english.csv']) {
    await expect(readWorksheets(sample(name), () => Promise.reject(stop))).rejects.toBe(stop);
  }
});
