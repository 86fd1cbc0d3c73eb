// Finds all that a message may say of its people, the most distinctive first.
import { CALENDAR_WORD } from '../calendar';
import { ANIMAL, WEEKDAY } from '../cell';
import { resolvePlace } from '../place';
import { BRANCHES, STEMS } from '../typed';
import { findDates, findTimes } from './find-moments';
import { type Piece, type Scan, type Span, TAKEN } from './pieces';
import {
  COPULA,
  FULL_NAME,
  GIVEN_NAME,
  isFiller,
  MEN,
  NAME_LABEL,
  OTHERS,
  PLACE_LABEL,
  SELF,
  SHORT_NAME,
  WOMEN,
  WORD_END,
} from './words';

const STAMP_TIME = '(?:오[전후] |[ap]m )?\\d\\d?:\\d\\d(?: [ap]m)?';
const STAMP_DATE = '20\\d\\d[-./년] ?\\d\\d?[-./월] ?\\d\\d?[.일]?';
const STAMPS = [
  `\\[([^\\]\\n]{1,20})\\] ?\\[${STAMP_TIME}\\]`,
  `${STAMP_DATE} ${STAMP_TIME}, ([^:\\n]{1,20}) :`,
  `\\[(?:${STAMP_DATE} )?${STAMP_TIME}[^\\]\\n]{0,16}\\](?: ([^:\\n]{1,20}):)?`,
  `(?:-{3,30} ?${STAMP_DATE}|${STAMP_DATE} .요일 *$|저장한 날짜|\\[web발신\\]).{0,40}?(?:$|(?<=\\]))`,
];

/** A one-line field turns a paste's line breaks into spaces. Those before a timestamp or a bullet can be told. */
function restoreLines(scan: Scan) {
  const lineStart = [...STAMPS.slice(0, 2), `(?<!\\] )${STAMPS[2]}`, '[▶▷►■□●○◆◇•※]'].join('|');
  scan.each(` (?=${lineStart})`, (span) => scan.fill(span, '\n'));
}

/** Passes over a messenger's timestamps, and gives the sender's name where all of them have the same. */
function dropStamps(scan: Scan): Piece | undefined {
  const senders: Piece[] = [];
  for (const stamp of STAMPS) {
    scan.each(`^${stamp}`, (span, whole = '', name) => {
      const start = span.start + whole.indexOf(name ?? '');
      if (name) senders.push({ kind: 'name', start, end: start + name.length, text: name });
      scan.fill(span);
    });
  }
  const [sender] = senders;
  const isName = sender && new RegExp(`^${FULL_NAME}$`).test(sender.text);
  return isName && senders.every(({ text }) => text === sender.text) ? sender : undefined;
}

/** The next of a form's labels, where they stand on one line. */
const NEXT_LABEL = ' {1,3}(?:태어난 |출생 )?[가-힣]{1,8}(?:\\([^()\\n]{1,20}\\))? ?:';

/** A form's choices and examples, and words that only look like a calendar, a gender or an hour. */
const NOISE = [
  '\\((?:예시?|ex|e\\.g)[ :.)][^)\\n]{0,60}\\)?|(?<![가-힣a-z])(?:예시?|ex) ?[:)].*',
  '\\([^()\\n]{0,20}(?:모르면|경우|여부|이면|기재|표시)[^()\\n]{0,20}\\)',
  '(?<![가-힣])(?:남자?|여자?) ?(?:[/,·]|or) ?(?:남자?|여자?)(?![가-힣])',
  '(?<![가-힣])[양음]력?(?: ?(?:[/,·]|or) ?(?:[양음]력?|윤달?)){1,2}(?<![음력] ?[/,·] ?윤달?(?<!양.{1,9}))(?![가-힣]| ?\\d)',
  '(?:[양음]력|[남여]자)[이가]? ?(?:아니[가-힣]*|아님|말고)|[양음]력(?:인지|은 [잘모몰]|으로는 [잘모몰])',
  '윤달(?: ?여부)? ?: ?(?:아니[가-힣]|아님|x|없음|$)|성씨 ?:? ?[가-힣]{1,2}',
  `(?:사는 ?곳|거주지?|주소|현재 ?지역) ?:.*?(?=${NEXT_LABEL}|$)`,
  `(?<![가-힣])[${STEMS}][${BRANCHES}](?:[년年]생?|생)|\\([${STEMS}][${BRANCHES}]\\)`,
  '오전 ?[/,·] ?오후',
  ANIMAL,
  WEEKDAY,
];

const PHONE = /(?<!\d)(?:\+82[- ]?|0)(?:1[016-9][-. ]?\d{3,4}[-. ]?|(?:2|[3-7]\d)-\d{3,4}-)\d{4}(?!\d)/;
const A_WORD = '(?<![가-힣a-z])';
/** A word that ends like a particle, with more words after it, is part of a sentence. */
const NO_PARTICLE = '(?<![은이가도의을만한](?= [가-힣]))';
const AS_A_TOPIC = '(?! ?(?:문제|복|운|관계|때문|만나|만날|친구))';

function findGenders(scan: Scan) {
  const stated = (span: Span) => new RegExp(`^${COPULA}`).test(scan.after(span)) || /성별\W*$/.test(scan.before(span));
  for (const [gender, words] of [
    ['M', MEN],
    ['F', WOMEN],
    ['', OTHERS],
  ] as const) {
    const relation = `${A_WORD}(?:큰|작은|예비 ?|시|친정 ?|외|전 ?|막내)?${words}(?:아이|분|님)?`;
    scan.take('relation', `${relation}(?:(?=[은는이가의도](?![가-힣]))|${WORD_END})${AS_A_TOPIC}`, undefined, gender);
  }
  scan.take('relation', `${A_WORD}${SELF}(?=[은는]?(?![가-힣]))`, undefined, 'self');
  const ending = `(?:(?=사주|[은는](?![가-힣]))|${WORD_END})${AS_A_TOPIC}`;
  scan.take(
    'gender',
    `${A_WORD}(?:남(?!구)[자성아]?(?:아이|분)?|男子?|건명|乾命|male|man|boy|m)${ending}`,
    stated,
    'M',
  );
  scan.take(
    'gender',
    `${A_WORD}(?:[여녀][자성아]?(?:아이|분)?|女子?|곤명|坤命|female|woman|girl|f)${ending}`,
    stated,
    'F',
  );
}

const PLACE_WORDS = '[가-힣a-z][가-힣a-z.-]{0,19}?(?:,? [가-힣a-z][가-힣a-z.-]{0,19}?){0,4}?';
const EVERYDAY = /통화|요양|위해|소주|신경|신호|영구|진화|주장|지시|상위|선전|지난|연기|동안|사상|상당|수영|장수/;
const NO_PLACE = /병원|산부인과|조산원|^집$|모름|몰라|제왕|자연|새벽|아침|저녁|오[전후]|[밤낮]$/;

const isPlace = (text: string) => resolvePlace(text).problem !== 'unknownPlace';

/** A place may end as a copula begins: 대구요 is 대구. Gives it with as much of what follows as makes a known place. */
function wholePlace(text: string, after: string): string {
  const readings = [0, 1, 2]
    .filter((more) => new RegExp(`^[가-힣]{${more}}${WORD_END}`).test(after))
    .map((more) => text + after.slice(0, more));
  const known = readings.filter((reading) => isPlace(reading.replace(/.* /, '')));
  return known.filter((reading) => resolvePlace(reading).value).pop() ?? known[0] ?? text;
}

/** Places that the text calls the birthplace. These are taken even when they are not known, so that the user is asked. */
function findStatedPlaces(scan: Scan) {
  const ends = `(?=${COPULA}|에서|${NEXT_LABEL}| *(?:$|[/()${TAKEN}\\d]|[.,] ?(?![ a-z])))`;
  scan.each(
    `(${PLACE_LABEL}[은는]?[ :=)\\n-]{1,4}|\\bborn in |${TAKEN} in )(${PLACE_WORDS})${ends}`,
    (span, _, __, shortest = '') => {
      const [start, text] = [span.end - shortest.length, wholePlace(shortest, scan.after(span))];
      if (!NO_PLACE.test(text)) scan.add({ kind: 'place', start, end: start + text.length, text, sure: true });
    },
  );
  scan.each(
    `${A_WORD}(?:[가-힣a-z]{2,12} ){0,3}[가-힣a-z]{2,12}?(?=에서 ?(?:태어|출생|낳|났)| ?(?:출생|태생)(?!지|[가-힣 ]{0,4}:))`,
    ({ end }, phrase = '') => {
      const endings = phrase.split(' ').map((_, index, words) => words.slice(index).join(' '));
      const last = endings[endings.length - 1] ?? '';
      const known = endings.find(isPlace);
      const isUnknown = !NO_PLACE.test(last) && !isFiller(last) && !new RegExp(`^${FULL_NAME}$`).test(last);
      const text = known ?? (isUnknown && last);
      if (text) scan.add({ kind: 'place', start: end - text.length, end, text, sure: true });
    },
  );
}

const isDistrict = (word: string) => /^[가-힣]+구$/.test(word) && isPlace(word);

/** A known place straight after another piece, unless it is where someone lives or may be a given name (수지). */
function findBarePlaces(scan: Scan) {
  scan.each(
    `(?<=${TAKEN}(?:생|경|쯤)?[^가-힣a-z${TAKEN}]{1,6})[가-힣a-z]{2,14}(?:,? [가-힣a-z]{2,14}){0,3}`,
    ({ start }, phrase = '') => {
      const shortest = phrase.replace(new RegExp(`(?:${COPULA}|생)(?= |$).*`), '');
      const words = wholePlace(shortest, phrase.slice(shortest.length)).split(' ');
      const beginnings = words.map((_, index) =>
        words
          .slice(0, index + 1)
          .join(' ')
          .replace(/,$/, ''),
      );
      const readings = beginnings.map((text) => ({ text, ...resolvePlace(text) }));
      // A further word belongs to the place only if it changes what is meant, or is a district: 강남구 is no name.
      const { text, value } = readings.reduce((best, next) =>
        (next.value !== best.value && (next.value || !/[가-힣]/.test(next.text) || next.problem === 'unknownPlace')) ||
        (next.value && isDistrict(next.text.slice(best.text.length + 1)))
          ? next
          : best,
      );
      const span = { start, end: start + text.length };
      const isKnown = value ?? (/[가-힣]/.test(text) && resolvePlace(text.split(' ')[0] ?? '').candidates?.length);
      const mayBeName = GIVEN_NAME.test(text) && value && value.ko !== text && !/[산남동]$/.test(text);
      const isHome = /^ ?(?:거주|살|사는|삽|근무|직장|에)/.test(scan.after(span));
      // 통화, 지난 and 연기 are places too.
      const isOwnName = value?.country === 'KR' && value.ko === text;
      const mayBeWord =
        text.length === 2 && !isOwnName && !!value && (EVERYDAY.test(text) || /^ [가-힣]/.test(scan.after(span)));
      if (isKnown && !mayBeName && !mayBeWord && !isHome) scan.add({ ...span, kind: 'place', text });
    },
  );
}

export function findPieces(scan: Scan): { sender?: Piece } {
  if (!scan.plain.trim().includes('\n')) restoreLines(scan);
  const sender = dropStamps(scan);
  for (const noise of NOISE) scan.drop(noise);
  scan.take('phone', PHONE, () => true);
  scan.drop(/(?<![\d-])\d{3,6}-\d{2,6}-\d{4,8}(?:-\d{1,3})?(?!\d)/); // An account number.
  const name = `(?:${FULL_NAME}|[가-힣]{2,5}?)(?=님|${COPULA}|(?![가-힣]))|[a-z]{2,20}(?: [a-z-]{2,20}){0,2}`;
  scan.each(
    `(${NAME_LABEL} *[:=)] *|${NAME_LABEL}[은는] (?=${FULL_NAME})|my name is )(${name})`,
    ({ end }, _, __, text = '') => {
      if (!isFiller(text) || GIVEN_NAME.test(text.slice(-2)))
        scan.add({ kind: 'name', start: end - text.length, end, text, sure: true });
    },
  );
  findDates(scan);
  findTimes(scan);
  const stated = (span: Span) => new RegExp(`^(?:${COPULA}| ?기준)`).test(scan.after(span));
  scan.take('calendar', `${CALENDAR_WORD}|\\([-+]\\)`, stated);
  findGenders(scan);
  findStatedPlaces(scan);
  findBarePlaces(scan);
  const introduced = (span: Span) => /^(?:입니다|이?라고 합니다)/.test(scan.after(span)) && isFiller(scan.before(span));
  scan.take(
    'name',
    `${A_WORD}${FULL_NAME}(?:(?=님|씨|이?라고)|${WORD_END})(?! ?(?:선생|원장|소개))${NO_PARTICLE}`,
    introduced,
  );
  // Two syllables are too easily a word, so they count only as a field: with no other word on either side.
  const gap = '[^가-힣a-z\\n]{0,6}';
  scan.take('name', `(?<=(?:^|${TAKEN})${gap})${SHORT_NAME}(?=${COPULA}|${gap}(?:$|${TAKEN}))`);
  return { sender };
}
