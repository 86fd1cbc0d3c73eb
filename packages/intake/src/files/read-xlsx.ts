// Read as a stream. SheetJS reads a workbook in one call, which would freeze a phone for as long as it takes, and
// could be neither cancelled nor stopped at a limit. A test holds this reader to it.
import { utils } from '@e965/xlsx';
import { type Pace, stretch } from '../pace';
import { FileRefusal, type Meter, newMeter } from './limits';
import { isoText, type NumberFormat, numberText } from './number-text';
import { type CellValue, type Merge, rowGatherer, type Worksheet } from './worksheet';
import { type Attributes, type Handlers, openParts, type ReadPart, readRelations } from './xlsx-parts';

/** XFD */
const LAST_COLUMN = 16_383;

function refuse(): never {
  throw new FileRefusal('damaged');
}

/** A workbook spells the characters that XML cannot hold as `_x000D_`. */
const unescaped = (text: string) =>
  text.replace(/\r\n?/g, '\n').replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Joins the runs of a text, without the phonetic guides. `take` gives it and starts afresh. */
function richText() {
  let [text, beforeGuide] = ['', ''];
  return {
    open: { rPh: () => void (beforeGuide = text) },
    close: { t: (run: string) => void (text += unescaped(run)), rPh: () => void (text = beforeGuide) },
    take() {
      const whole = text;
      text = '';
      return whole;
    },
  };
}

/** A part that nothing names is looked for in its usual place. */
async function readIndex(read: ReadPart, count: Meter) {
  const path = (await readRelations(read, '')).get('officeDocument') ?? 'xl/workbook.xml';
  const paths = await readRelations(read, path);
  const pathOf = (key: string, usual = key) => paths.get(key) ?? `${path}/../${usual}.xml`;
  const sheets: { name: string; path: string }[] = [];
  let date1904 = false;
  await read(path, {
    open: {
      workbookPr: (properties) => void (date1904 = /1|true/.test(properties.date1904 ?? '')),
      sheet({ name = '', ...rest }) {
        const id = Object.entries(rest).find(([key]) => key.endsWith(':id'))?.[1];
        count('rows', 1);
        sheets.push({ name, path: pathOf(`#${id}`, `worksheets/sheet${sheets.length + 1}`) });
      },
    },
  });
  if (sheets.length === 0) throw new FileRefusal('otherKind');
  return { sheets, date1904, pathOf };
}

/** The number format of each cell style. */
async function readFormats(read: ReadPart, path: string, count: Meter): Promise<NumberFormat[]> {
  const codes = new Map<string | undefined, string | undefined>();
  const formats: NumberFormat[] = [];
  let isOfCells = false;
  await read(path, {
    open: {
      numFmt: ({ numFmtId, formatCode }) => void codes.set(numFmtId, formatCode),
      // The `xf` elements outside it are named styles, which cells do not point at.
      cellXfs: () => void (isOfCells = true),
      xf({ numFmtId = '0' }) {
        count('rows', 1);
        if (isOfCells) formats.push(codes.get(numFmtId) ?? +numFmtId);
      },
    },
    close: { cellXfs: () => void (isOfCells = false) },
  });
  return formats;
}

async function readSharedTexts(read: ReadPart, path: string, count: Meter, pace: Pace): Promise<string[]> {
  const texts: string[] = [];
  const { open, close, take } = richText();
  function si() {
    const text = take();
    count('cells', 1);
    count('characters', text.length);
    texts.push(text);
  }
  await read(path, { open, close: { ...close, si } }, pace);
  return texts;
}

type ValueOf = (cell: Attributes, value: string) => CellValue;

function valueReader(formats: NumberFormat[], texts: string[], date1904: boolean): ValueOf {
  const readers: ReturnType<typeof numberText>[] = [];
  // Without the styles there is no telling a date from typed digits.
  const formatOf = (style: number) => formats[style] ?? (style > 0 && formats.length === 0 ? refuse() : 0);
  return ({ t: type = 'n', s: style = '0' }, value) => {
    if (type === 's') return texts[+value] ?? refuse();
    if (type === 'b') return /1|true/.test(value) ? 'TRUE' : 'FALSE';
    if (type === 'd') return isoText(formats[+style] ?? 0, value);
    if (type !== 'n' || Number.isNaN(+value)) return unescaped(value);
    return (readers[+style] ??= numberText(formatOf(+style), date1904))(+value);
  };
}

async function readRows(read: ReadPart, path: string, valueOf: ValueOf, count: Meter, pace: Pace) {
  const rows = rowGatherer(count);
  const merges: Merge[] = [];
  const inline = richText();
  let cells: CellValue[] = [];
  let cell: Attributes = {};
  let [number, column] = [0, -1];
  const put = (value: CellValue) => void (value && (cells[column] = column > LAST_COLUMN ? refuse() : value));
  const open: Handlers['open'] = {
    ...inline.open,
    row({ r }) {
      number = r ? +r : number + 1;
      column = -1;
      cells = [];
    },
    c(attributes) {
      cell = attributes;
      column = cell.r ? utils.decode_cell(cell.r).c : column + 1;
    },
    mergeCell({ ref = '' }) {
      count('cells', 1);
      merges.push(utils.decode_range(ref));
    },
  };
  const close: Handlers['close'] = {
    ...inline.close,
    v: (value) => put(value && valueOf(cell, value)),
    is: () => put(inline.take()),
    row: () => rows.add(number, cells),
  };
  await read(path, { open, close }, pace);
  return rows.finish(merges);
}

export async function readXlsx(bytes: Uint8Array, pace: Pace): Promise<Worksheet[]> {
  const read = await openParts(bytes, pace);
  // What cells point at is kept too, and so has limits of its own.
  const [countShared, count] = [newMeter(), newMeter()];
  const { sheets, date1904, pathOf } = await readIndex(read, countShared);
  const formats = await readFormats(read, pathOf('styles'), countShared);
  const texts = await readSharedTexts(read, pathOf('sharedStrings'), countShared, stretch(pace, 0, 0.4));
  const valueOf = valueReader(formats, texts, date1904);

  const worksheets: Worksheet[] = [];
  const start = texts.length > 0 ? 0.4 : 0;
  const at = (index: number) => start + ((1 - start) * index) / sheets.length;
  for (const [index, { name, path }] of sheets.entries()) {
    const rows = await readRows(read, path, valueOf, count, stretch(pace, at(index), at(index + 1)));
    worksheets.push({ name, date1904, rows });
  }
  return worksheets;
}
