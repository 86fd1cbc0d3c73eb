// Every cell is written as text, in a text format, so that Excel neither runs "=1+1" nor trims the zero of "010…".
import { Buffer } from 'buffer';
import JSZip from 'jszip';
import { eachPaced, type Pace, stretch } from '../pace';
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

function rowXml(cells: string[], number: number): string {
  const style = number === 1 ? HEADER : BODY;
  const cellXml = (text: string, column: number) =>
    text &&
    `<c r="${columnLetter(column)}${number}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escaped(text)}</t></is></c>`;
  return `<row r="${number}">${cells.map(cellXml).join('')}</row>`;
}

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** As bytes, since JSZip encodes a text in blocks that can part a surrogate pair. */
async function worksheetXml({ columns, rows }: TableToWrite, pace: Pace): Promise<Uint8Array> {
  const widths = columns.map(
    ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${BODY}" customWidth="1"/>`,
  );
  const start = `${DECLARATION}<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>`;
  const encoder = new TextEncoder();
  const parts = [
    encoder.encode(
      start +
        rowXml(
          columns.map(({ header }) => header),
          1,
        ),
    ),
  ];
  await eachPaced(rows, pace, (cells, index) => parts.push(encoder.encode(rowXml(cells, index + 2))));
  return Buffer.concat([...parts, encoder.encode('</sheetData></worksheet>')]);
}

function relationsXml(targets: [kind: string, path: string][]): string {
  const links = targets.map(
    ([kind, path], at) => `<Relationship Id="r${at}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

export async function writeXlsx(tables: TableToWrite[], pace: Pace): Promise<Uint8Array> {
  const zip = new JSZip();
  const add = (path: string, xml: string | Uint8Array) =>
    zip.file(path, typeof xml === 'string' ? DECLARATION + xml : xml, { createFolders: false });
  const sheets = tables.map((_, at): [string, string] => ['worksheet', `worksheets/sheet${at + 1}.xml`]);
  const parts: [string, string][] = [...sheets, ['styles', 'styles.xml']];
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
  const share = 0.2 / tables.length;
  for (const [at, table] of tables.entries()) {
    add(`xl/${sheets[at]![1]}`, await worksheetXml(table, stretch(pace, at * share, (at + 1) * share)));
  }

  const chunks: Uint8Array[] = [];
  const packing = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
  await drain(packing, (chunk, done) => {
    chunks.push(chunk);
    return pace(0.2 + 0.8 * done);
  });
  return new Uint8Array(Buffer.concat(chunks));
}
