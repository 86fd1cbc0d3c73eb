// Single cells: the kinds of value that only a spreadsheet has.
import { type Pillar, pillarHanja, type Pillars, POSITIONS } from '@saju/engine';
import { type Client, toStoredText } from '@saju/records';
import { dateReadings, LONGEST_TYPED_VALUE, parseCalendar, splitCell, tidy } from '../typed';
import { BRANCHES, STEMS } from '../typed/typed';

/** A short cell as a keyword: no case, width, spaces or closing full stop. */
export const keyword = (text: string) => tidy(text.slice(0, LONGEST_TYPED_VALUE)).replace(/ |\.$/g, '');

export const oneLine = (text = '') =>
  toStoredText(text)
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

export function isDate(text: string): boolean {
  const cell = splitCell(text).value;
  return !!cell && dateReadings(cell.date).problem !== 'format' && /\d/.test(cell.date);
}

// 양남 and 음녀 add the polarity of the year, which the chart gives.
const MAN = /^([양음陽陰]?[남男][자성명子性命]?|[건乾][명命]?|m|male|man|boy)(\(.*\))?$/;
const WOMAN = /^([양음陽陰]?[여녀女][자성명子性命]?|[곤坤][명命]?|f|w|female|woman|girl)(\(.*\))?$/;

export function parseGender(text: string): Client['gender'] | undefined {
  const word = keyword(text);
  return MAN.test(word) ? 'M' : WOMAN.test(word) ? 'F' : undefined;
}

/** A yes/no column, in which an empty cell is no. */
export function parseYes(text: string): boolean | undefined {
  const word = keyword(text);
  if (/^(y|yes|true|1|o|v|예|네|유|ㅇ|[○◯●✓✔√☑])$/.test(word)) return true;
  return /^(|n|no|false|0|x|-|×|☐|무|아니[오요]|아님|없음)$/.test(word) ? false : undefined;
}

/** A column headed 음력, where 음 is a tick and a dash is none. */
export const parseLunarMark = (text: string) =>
  parseYes(text) ?? (parseCalendar(text)?.calendar === 'lunar' || undefined);

export function parseLeap(text: string): boolean | undefined {
  const word = keyword(text);
  if (/^(윤[달월]?|閏月?|leap(month)?)$/.test(word)) return true;
  return /^(평[달월]?|平月?|regular)$/.test(word) ? false : parseYes(text);
}

export const isDayHalf = (text: string) => /^(오전|오후|새벽|아침|낮|저녁|밤|[ap]\.?m)$/.test(keyword(text));

const PILLAR = new RegExp(`^([${STEMS}])([${BRANCHES}])(?:[일日][주柱생]?)?(?:\\(.*\\))?(?:일주)?$`);

/** 甲子, 갑자 or 갑자일주. */
export function parsePillar(text: string): Pillar | undefined {
  const [, stem, branch] = PILLAR.exec(keyword(text)) ?? [];
  return stem && branch ? { stem: STEMS.indexOf(stem) % 10, branch: BRANCHES.indexOf(branch) % 12 } : undefined;
}

/** From year to hour. */
export const pillarsText = (pillars: Pillars | null) =>
  POSITIONS.flatMap((position) => pillars?.[position] ?? [])
    .map(pillarHanja)
    .join(' ');

/** As a number, 01000001234 loses its zero. 15881234 never had one. */
export const phoneOf = (text: string) => (/^(1[016-9]\d{7,8}|[2-7]\d{7,9})$/.test(text) ? `0${text}` : text);

export const isPhone = (text: string) => /^(\+82 ?|0)1[016-9][-. ]?\d{3,4}[-. ]?\d{4}$/.test(phoneOf(text));

export const isUnknown = (text = '') =>
  /^(모름|몰라요?|모릅니다|미상|불명|미확인|없음|未詳|不明|unknown|n\/?a|x|\?+|-+)$/.test(keyword(text));
