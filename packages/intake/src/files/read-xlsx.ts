// Read as a stream. SheetJS reads a workbook in one call, which would freeze a phone for as long as it takes, and
// could be neither cancelled nor stopped at a limit.
import { utils } from '@e965/xlsx';
import { Parser } from 'htmlparser2';
import JSZip from 'jszip';
import { type Pace, stretch, UNPACED } from '../pace';
import { numberText } from './number-text';
import { addRow, FileRefusal, fillMerges, holdTo, MEGABYTE, type Merge, type Row, type Worksheet } from './worksheet';
import { drain } from './zip';

/** What JSZip's types leave out: the documented stream, and the size that the archive declares. */
type Part = JSZip.JSZipObject & {
  internalStream(type: 'string'): JSZip.JSZipStreamHelper<string>;
  _data?: { uncompressedSize?: number };
};

type Attributes = Record<string, string | undefined>;
/** By element name: called as the element opens, and with its own text as it closes. */
type Handlers = {
  open?: Record<string, (attributes: Attributes) => void>;
  close?: Record<string, (text: string) => void>;
};
type ReadPart = (path: string, handlers: Handlers, pace?: Pace) => Promise<void>;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** A workbook spells the characters that XML cannot hold as `_x000D_`. */
const unescaped = (text: string) =>
  text.replace(/\r\n?/g, '\n').replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Counts what is really unpacked, whatever the archive declares. */
function meter(): (length: number) => void {
  let total = 0;
  return (length) => holdTo('unpackedMegabytes', (total += length) / MEGABYTE);
}

function partReader(zip: JSZip): ReadPart {
  const count = meter();
  return async (path, { open, close }, pace = UNPACED) => {
    const part = zip.file(path) as Part | null;
    if (!part) throw new FileRefusal('damaged');
    let text = '';
    const parser = new Parser(
      {
        onopentag(name, attributes) {
          text = '';
          open?.[localName(name)]?.(attributes);
        },
        ontext: (more) => void (text += more),
        onclosetag: (name) => close?.[localName(name)]?.(text),
      },
      { xmlMode: true },
    );
    await drain(part.internalStream('string'), (chunk, done) => {
      count(chunk.length);
      parser.write(chunk);
      return pace(done);
    });
  };
}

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

async function readIndex(read: ReadPart) {
  const sheets: { name: string; id?: string }[] = [];
  let date1904 = false;
  await read('xl/workbook.xml', {
    open: {
      workbookPr: (properties) => void (date1904 = /1|true/.test(properties.date1904 ?? '')),
      sheet: ({ name = '', ...rest }) =>
        void sheets.push({ name, id: Object.entries(rest).find(([key]) => key.endsWith(':id'))?.[1] }),
    },
  });
  const parts: { id?: string; kind?: string; path: string }[] = [];
  await read('xl/_rels/workbook.xml.rels', {
    open: {
      Relationship: ({ Id: id, Type, Target = '' }) =>
        void parts.push({
          id,
          kind: Type?.split('/').pop(),
          path: Target[0] === '/' ? Target.slice(1) : `xl/${Target}`,
        }),
    },
  });
  const pathOf = (kind: string, id?: string) =>
    parts.find((part) => part.kind === kind && (!id || part.id === id))?.path;
  return { sheets, date1904, pathOf };
}

/** For each cell style, what turns its numbers into text. */
async function readStyles(read: ReadPart, path: string, date1904: boolean) {
  const codes = new Map<string | undefined, string | undefined>();
  const styles: ReturnType<typeof numberText>[] = [];
  await read(path, {
    open: {
      numFmt: ({ numFmtId, formatCode }) => void codes.set(numFmtId, formatCode),
      // The `xf` elements before these are named styles, which cells do not point at.
      cellXfs: () => void (styles.length = 0),
      xf: ({ numFmtId = '0' }) => void styles.push(numberText(codes.get(numFmtId) ?? +numFmtId, date1904)),
    },
  });
  return styles;
}

async function readSharedTexts(read: ReadPart, path: string, pace: Pace): Promise<string[]> {
  const texts: string[] = [];
  const { open, close, take } = richText();
  await read(path, { open, close: { ...close, si: () => void texts.push(take()) } }, pace);
  return texts;
}

async function readRows(read: ReadPart, path: string, textOf: (cell: Attributes, value: string) => string, pace: Pace) {
  const rows: Row[] = [];
  const merges: Merge[] = [];
  const inline = richText();
  let cells: string[] = [];
  let cell: Attributes = {};
  let [number, column] = [0, -1];
  const put = (text: string) => void (text && (cells[column] = text));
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
    mergeCell: ({ ref = '' }) => void merges.push(utils.decode_range(ref)),
  };
  const close: Handlers['close'] = {
    ...inline.close,
    v: (value) => put(value && textOf(cell, value)),
    is: () => put(inline.take()),
    row: () => addRow(rows, number, cells),
  };
  await read(path, { open, close }, pace);
  fillMerges(rows, merges);
  return rows;
}

export async function readXlsx(bytes: Uint8Array, pace: Pace): Promise<Worksheet[]> {
  const zip = await JSZip.loadAsync(bytes);
  if (!zip.file('xl/workbook.xml')) throw new FileRefusal('otherKind');
  const declared = meter();
  for (const part of zip.file(/\.xml$/) as Part[]) declared((part._data?.uncompressedSize ?? 0) >>> 0);

  const read = partReader(zip);
  const { sheets, date1904, pathOf } = await readIndex(read);
  const [stylesPath, textsPath] = [pathOf('styles'), pathOf('sharedStrings')];
  const styles = stylesPath ? await readStyles(read, stylesPath, date1904) : [];
  const start = textsPath ? 0.4 : 0;
  const texts = textsPath ? await readSharedTexts(read, textsPath, stretch(pace, 0, start)) : [];

  // One long text that every cell points at is small in the file, and huge to read.
  const countShared = meter();
  const general = numberText(0, date1904);
  function textOf({ t: type = 'n', s: style = '0' }: Attributes, value: string): string {
    if (type === 'n') return (styles[+style] ?? general)(+value);
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    if (type === 'd') return value.slice(0, 16).replace('T00:00', '').replace('T', ' ');
    if (type !== 's') return unescaped(value);
    const text = texts[+value] ?? '';
    countShared(text.length);
    return text;
  }

  const worksheets: Worksheet[] = [];
  const at = (index: number) => start + ((1 - start) * index) / sheets.length;
  for (const [index, { name, id }] of sheets.entries()) {
    const path = pathOf('worksheet', id);
    if (path)
      worksheets.push({ name, rows: await readRows(read, path, textOf, stretch(pace, at(index), at(index + 1))) });
  }
  return worksheets;
}
