// What the words of a query can say about a client. Each of them also stands for itself, in any text.
import { BRANCH_HANJA, STEM_HANJA } from '@saju/engine';
import { dateCandidates, parseCalendar } from '@saju/intake/typed';
import { vocabulary } from '../i18n/vocabulary';
import { wordsOf } from './fold';
import { dialled } from './phone';

export interface Term {
  /** Folded. It has spaces where several words make one date, number or pillar. */
  text: string;
  dates: string[];
  years: string[];
  /** A GLOB for a client's numbers, each of which has a space at both ends. */
  phone: string | null;
  /** A GLOB for the four Hanja of the day and year pillars. */
  signs: string | null;
}

/** In UTF-16 units. A longer query finds nothing. */
const LONGEST_QUERY = 200;

const STEMS = STEM_HANJA + vocabulary.stems.ko.join('');
const BRANCHES = BRANCH_HANJA + vocabulary.branches.ko.join('');
const ELEMENTS = ['목木', '화火', '토土', '금金', '수水'];
const ANIMALS =
  '쥐/rat 소/ox 호랑이/범/tiger 토끼/rabbit 용/dragon 뱀/snake 말/horse 양/goat/sheep 원숭이/잔나비/monkey 닭/rooster 개/dog 돼지/pig'
    .split(' ')
    .map((names) => names.split('/').map((name) => (/[a-z]/.test(name) ? name : `${name}띠`)));

// Without 일주 or 년생 a pillar must be in Hanja: 임신, 기사 and 정미 are everyday words and names.
const PILLAR = new RegExp(`^([${STEMS}])([${BRANCHES}])(?:([일日][주柱생生]?)|([년연年][주柱생生]?))?$`);
const DAY_STEM = new RegExp(`^([${STEMS}])([${ELEMENTS.join('')}])?(일간|日干|일주)?$`);

function signsOf(word: string): string | null {
  const animal = ANIMALS.findIndex((names) => names.includes(word));
  if (animal >= 0) return `???${BRANCH_HANJA[animal]}`;

  const [, first = '', second = '', ofDay, ofYear] = PILLAR.exec(word) ?? [];
  if (first && (ofDay || ofYear || STEM_HANJA.includes(first))) {
    const pillar = STEM_HANJA.charAt(STEMS.indexOf(first) % 10) + BRANCH_HANJA.charAt(BRANCHES.indexOf(second) % 12);
    return ofYear ? `??${pillar}` : `${pillar}??`;
  }

  const [, name, element, said] = DAY_STEM.exec(word) ?? [];
  if (!name) return null;
  const stem = STEMS.indexOf(name) % 10;
  const isStem = element ? ELEMENTS[stem >> 1]?.includes(element) : said || STEM_HANJA.includes(name);
  return isStem ? `${STEM_HANJA[stem]}???` : null;
}

function yearsOf(word: string): string[] {
  const [, full, short] = /^(?:((?:19|20)\d\d)(?:년?생|년)?|['’]?(\d\d)년생?)$/.exec(word) ?? [];
  return full ? [full] : short ? [`19${short}`, `20${short}`] : [];
}

/** Fewer digits would match too many numbers, and every date while it is being typed. */
const SHORTEST_END = 4;
const SHORTEST_START = 7;

function phoneOf(word: string): string | null {
  const digits = /^[\d().+\u2010-\u2015\u2212-]+$/.test(word) ? dialled(word) : '';
  if (digits.length < SHORTEST_END) return null;
  return digits.length >= SHORTEST_START && digits.startsWith('0') ? `* ${digits}*` : `*${digits} *`;
}

function termOf(text: string): Term {
  const word = text.replaceAll(' ', '');
  return { text, dates: dateCandidates(text), years: yearsOf(word), phone: phoneOf(word), signs: signsOf(word) };
}

const isDatePart = (word: string) => /\d|^[a-z]+,?$/.test(word) || parseCalendar(word) !== undefined;

/** "1988년 3월 14일", "010 0000 1234", "경오 일주" and "83 년생" are one term each, and "1983 1111" is two. */
function isOneTerm(words: string[]): boolean {
  const text = words.join(' ');
  const { dates, years, phone, signs } = termOf(text);
  const isDate = dates.length > 0 && words.every(isDatePart) && !/^\d+ \d+$|띠/.test(text);
  return isDate || (phone !== null && /^[0+(]/.test(text)) || (words.length === 2 && (!!signs || years.length > 0));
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
