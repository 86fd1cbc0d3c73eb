// Every cell is written as text, in a text format, so that Excel neither runs "=1+1" nor trims the zero of "010…".
import { Buffer } from 'buffer';
import JSZip from 'jszip';
import { eachPaced, type Pace, stretch } from '../pace';
import { countRow, MEGABYTE, newMeter } from './limits';
import { columnLetter } from './worksheet';
import { drain } from './zip';

export interface TableToWrite {
  name: string;
  /** Widths are in characters. */
  columns: { header: string; width: number }[];
  rows: string[][];
}

/** Excel's limit, in UTF-16 units. */
export const LONGEST_CELL = 32_767;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const [BODY, HEADER] = [1, 2];
const STYLES = `<styleSheet ${MAIN}>
<fonts><font><sz val="11"/><name val="맑은 고딕"/></font><font><b/><sz val="11"/><name val="맑은 고딕"/></font></fonts>
<fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders><border/></borders>
<cellStyleXfs><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>
<xf numFmtId="49" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/></cellXfs>
<cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** What XML cannot hold is spelled `_x000D_`, and text that looks like that spelling has its `_` spelled so. */
const escaped = (text: string) =>
  text
    .replace(/_(?=x[\da-f]{4})|[\0-\x08\x0b-\x1f\uFFFE\uFFFF]/gi, (found) => {
      return `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
    })
    .replace(/[&<>"]/g, (found) => `&#${found.charCodeAt(0)};`);

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** As bytes, since JSZip encodes a text in blocks that can part a surrogate pair. */
async function longPart<Item>(
  [start, end]: [string, string],
  items: Item[],
  xmlOf: (item: Item, index: number) => string,
  pace: Pace,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const pieces = [encoder.encode(DECLARATION + start)];
  await eachPaced(items, pace, (item, index) => pieces.push(encoder.encode(xmlOf(item, index))));
  return Buffer.concat([...pieces, encoder.encode(end)]);
}

/** Cells point at their texts in a list, which this adds to: iOS's preview shows none that stands in the cell itself. */
function worksheetXml({ columns, rows }: TableToWrite, texts: Map<string, number>, pace: Pace): Promise<Uint8Array> {
  const widths = columns.map(
    ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${BODY}" customWidth="1"/>`,
  );
  const start = `<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>`;
  function rowXml(cells: string[], index: number): string {
    const cellXml = (text: string, column: number) => {
      if (!text) return '';
      if (!texts.has(text)) texts.set(text, texts.size);
      return `<c r="${columnLetter(column)}${index + 1}" s="${index ? BODY : HEADER}" t="s"><v>${texts.get(text)}</v></c>`;
    };
    return `<row r="${index + 1}">${cells.map(cellXml).join('')}</row>`;
  }
  return longPart([start, '</sheetData></worksheet>'], [columns.map(({ header }) => header), ...rows], rowXml, pace);
}

const textXml = (text: string) => `<si><t xml:space="preserve">${escaped(text)}</t></si>`;

function relationsXml(targets: [kind: string, path: string][]): string {
  const links = targets.map(
    ([kind, path], at) => `<Relationship Id="r${at}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

/** Rejects with a `FileRefusal` rather than write what could not be read back. */
export async function writeXlsx(tables: TableToWrite[], pace: Pace): Promise<Uint8Array> {
  const count = newMeter();
  for (const { columns, rows } of tables) {
    for (const cells of [columns.map(({ header }) => header), ...rows]) countRow(count, cells);
  }
  const zip = new JSZip();
  const add = (path: string, xml: string | Uint8Array) => {
    const bytes = typeof xml === 'string' ? new TextEncoder().encode(DECLARATION + xml) : xml;
    count('unpackedMegabytes', bytes.length / MEGABYTE);
    zip.file(path, bytes, { createFolders: false });
  };
  const sheets = tables.map((_, at): [string, string] => ['worksheet', `worksheets/sheet${at + 1}.xml`]);
  const parts: [string, string][] = [...sheets, ['styles', 'styles.xml'], ['sharedStrings', 'sharedStrings.xml']];
  const types = [['sheet.main', 'workbook.xml'], ...parts].map(
    ([kind, path]) => `<Override PartName="/xl/${path}" ContentType="${TYPES}.${kind}+xml"/>`,
  );
  const names = tables.map(({ name }, at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}" r:id="r${at}"/>`);

  add(
    '[Content_Types].xml',
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${types.join('')}</Types>`,
  );
  add('_rels/.rels', relationsXml([['officeDocument', 'xl/workbook.xml']]));
  add('xl/_rels/workbook.xml.rels', relationsXml(parts));
  add(
    'xl/workbook.xml',
    `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${names.join('')}</sheets></workbook>`,
  );
  add('xl/styles.xml', STYLES);
  const texts = new Map<string, number>();
  const share = 0.1 / tables.length;
  for (const [at, table] of tables.entries()) {
    add(`xl/${sheets[at]![1]}`, await worksheetXml(table, texts, stretch(pace, at * share, (at + 1) * share)));
  }
  const list: [string, string] = [`<sst ${MAIN} uniqueCount="${texts.size}">`, '</sst>'];
  add('xl/sharedStrings.xml', await longPart(list, [...texts.keys()], textXml, stretch(pace, 0.1, 0.2)));

  const chunks: Uint8Array[] = [];
  const packing = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
  await drain(packing, (chunk, done) => {
    count('fileMegabytes', chunk.length / MEGABYTE);
    chunks.push(chunk);
    return pace(0.2 + 0.8 * done);
  });
  return new Uint8Array(Buffer.concat(chunks));
}
