// What the words of a query can say about a client. Each of them also stands for itself, in any text.
import { dateCandidates, parseCalendar, twoDigits } from '@saju/intake/typed';
import type { Words } from '../i18n';
import { wordsOf } from './fold';
import { dialled } from './phone';
import { nearSigns, type Sign, signOf } from './signs';

export interface Term {
  /** Folded. It has spaces where several words make one date, number or pillar. */
  text: string;
  dates: string[];
  /** Parts of a birth date, as GLOBs: `1988-*`, `1988-03-*`, `*-03-14`. */
  born: string[];
  /** A GLOB for a client's numbers, each of which has a space at both ends. */
  phone: string | null;
  sign?: Sign;
}

/** In UTF-16 units. A longer query finds nothing. */
const LONGEST_QUERY = 200;

const YEAR = /^(?:((?:19|20)\d\d)(?:년?생|년)?|['’]?(\d\d)년생?)$/;
const YEAR_AND_MONTH = /^(?:((?:19|20)\d\d)[-./년]|['’]?(\d\d)년)(0?[1-9]|1[0-2])(?:월생?|\.)?$/;
const MONTH_AND_DAY = /^(?:(0[1-9]|1[0-2])(?=\d\d$)|(0?[1-9]|1[0-2])[-./월])(0?[1-9]|[12]\d|3[01])(?:일생?|\.)?$/;

function bornOf(word: string): string[] {
  const [, padded, bare = padded, day] = MONTH_AND_DAY.exec(word) ?? [];
  if (bare && day) return [`*-${twoDigits(+bare)}-${twoDigits(+day)}`];
  const [, full, short, month] = YEAR.exec(word) ?? YEAR_AND_MONTH.exec(word) ?? [];
  const years = full ? [full] : short ? [`19${short}`, `20${short}`] : [];
  return years.map((year) => (month ? `${year}-${twoDigits(+month)}-*` : `${year}-*`));
}

/** Fewer digits would match too many numbers, and every date while it is being typed. */
const SHORTEST_END = 4;
const SHORTEST_START = 7;

function phoneOf(word: string): string | null {
  const digits = /^[\d().+\u2010-\u2015\u2212-]+$/.test(word) ? dialled(word) : '';
  if (digits.length < SHORTEST_END) return null;
  return digits.length >= SHORTEST_START && digits.startsWith('0') ? `* ${digits}*` : `*${digits} *`;
}

const CALENDAR = /^[양음]력 ?| ?[양음]력$/;

function termOf(text: string): Term {
  const word = text.replaceAll(' ', '');
  return {
    text,
    dates: dateCandidates(text),
    born: bornOf(word.replace(CALENDAR, '')),
    phone: phoneOf(word),
    sign: signOf(word),
  };
}

const isDatePart = (word: string) => /\d|^[a-z]+,?$/.test(word) || parseCalendar(word) !== undefined;

/** "1988년 3월 14일", "010 0000 1234", "음력 7월 21일", "경오 일주" and "83 년생" are one term each, and "1983 1111" is two. */
function isOneTerm(words: string[]): boolean {
  const text = words.join(' ');
  const { dates, born, phone, sign } = termOf(text);
  const isDate = dates.length > 0 && words.every(isDatePart) && !/^\d+ \d+$|띠/.test(text);
  return (
    isDate ||
    (phone !== null && /^[0+(]/.test(text)) ||
    (words.length === 2 && !!sign) ||
    (born.length > 0 && /^(\S+|(?!\d+ \d+$)\S+ \S+)$/.test(text.replace(CALENDAR, '')))
  );
}

const MOST_WORDS_IN_A_TERM = 5;

/** In the order typed. */
export function termsOf(query: string): Term[] {
  const words = query.length > LONGEST_QUERY ? [] : wordsOf(query);
  const texts = new Set<string>();
  while (words.length > 0) {
    let count = Math.min(words.length, MOST_WORDS_IN_A_TERM);
    while (count > 1 && !isOneTerm(words.slice(0, count))) count--;
    texts.add(words.splice(0, count).join(' '));
  }
  return [...texts].map(termOf);
}

/** What a term was taken for. */
export function readingOf(t: Words, { dates, born, phone, sign }: Term): string {
  const kinds = [sign?.name(t), dates.length + born.length > 0 && t.search.asBirth, phone && t.search.asPhone];
  return kinds.filter(Boolean).join(', ') || t.search.asText;
}

/** The query again for each word that is nearly one for a chart, with that word completed. */
export function nearQueries(terms: Term[]): string[] {
  const texts = terms.map(({ text }) => text);
  return texts.flatMap((text) =>
    nearSigns(text).map((near) => texts.map((one) => (one === text ? near : one)).join(' ')),
  );
}
