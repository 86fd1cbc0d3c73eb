// Finds where a message has dates and times. What they mean is for the form's own readers to say.
import { CALENDAR_WORD } from '../calendar';
import { dateReadings } from '../date';
import { SPOKEN_HOUR, SPOKEN_MINUTE } from '../time';
import { BRANCHES, STEMS } from '../typed';
import { type Scan, type Span, TAKEN } from './pieces';
import { RESIDENT_NUMBER } from './resident-number';
import { BORN, COPULA, isFiller, OCCASION, WORD_END } from './words';

const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.?';
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const YEAR = '(?<![\\d:])(?:19|20)?\\d\\d';
const IN_WORDS = `(${YEAR}) ?[년年]([^\\d.?!]{0,20})(\\d\\d?) ?[월月]([^\\d.?!\\n]{0,6})(\\d\\d?)(?![\\d:시])(?: ?[일日])?`;
const IN_FIGURES = [
  `${YEAR}(?:년 ?| ?[-./,] ?)\\d\\d? ?[-./,] ?\\d\\d?(?![\\d:시])(?:일|\\.(?!\\d))?`,
  `${YEAR} \\d\\d? \\d\\d?(?![\\d:시])일?`,
  '(?<![\\d:])\\d\\d?[-./]\\d\\d?[-./](?:19|20)\\d\\d(?!\\d)',
  '(?<![\\d,])(?:(?:19|20)\\d\\d[ .]?\\d{4}|\\d{6})(?!\\d| ?만?원)',
  `\\b(?:${DAY}[- ]${MONTH_NAME}|${MONTH_NAME} ${DAY}),?[- ]\\d{4}`,
].join('|');
const MONTH_AND_DAY = `(?<!\\d)\\d\\d? ?월 ?\\d\\d? ?일|(?<=(?:${CALENDAR_WORD})[ :]{0,3})\\d\\d?[./]\\d\\d?(?![\\d:])`;
const WITHIN_A_DATE = new RegExp(`${CALENDAR_WORD}|[남여][자성]?`, 'g');

/** Whether the words beside a date or a time say that it is an appointment's or an event's. */
function isOccasion(scan: Scan, span: Span): boolean {
  const [after = ''] = scan.after(span).split(new RegExp(`${COPULA}|[,/]|\\d+ ?[년월]`));
  const before = scan.before(span).split(TAKEN).pop() ?? '';
  if (BORN.test(after) || /^ ?생/.test(after) || BORN.test(before.slice(-12))) return false;
  const nextWords = after
    .replace(new RegExp(`${CLOCK}|${TAKEN}`, 'g'), '')
    .trim()
    .split(/ +/, 2)
    .join(' ');
  // A request's topic may follow the birth: "90.5.12 여 결혼 언제 할까요".
  const isTopic = new RegExp(CALENDAR_WORD).test(after) || /^[남여][자성]?( |$)/.test(nextWords);
  const label = before.trim().split(/ +/).slice(-2).join(' ');
  return (
    (!isTopic && OCCASION.test(nextWords)) ||
    (/^에 /.test(after) && !BORN.test(scan.after(span)) && !/^에 (?:\d|[가-힣]{1,2} ?\d)/.test(after)) ||
    (OCCASION.test(label) && !new RegExp(`${COPULA}|[요다]\\W*$`).test(label)) ||
    /(?:오늘|내일|모레|어제|[이번음] ?주)[은는]?[^가-힣]*$/.test(before)
  );
}

export function findDates(scan: Scan) {
  const add = (span: Span, text: string) =>
    scan.add({ ...span, kind: isOccasion(scan, span) ? 'occasion' : 'date', text });

  scan.each(RESIDENT_NUMBER, ({ start, end }, _, birth = '', digit = '', rest = '') => {
    const at = end - rest.length - 1;
    scan.fill({ start, end });
    scan.add({ kind: 'date', start, end: start + 6, text: `${'3478'.includes(digit) ? 20 : 19}${birth}`, sure: true });
    scan.add({ kind: 'gender', start: at, end: at + 1, text: +digit % 2 ? 'M' : 'F', sure: true });
  });
  scan.each(IN_WORDS, (span, _, year = '', inner = '', month = '', leap = '', day = '') => {
    if (!isFiller(`${inner} ${leap}`.replace(WITHIN_A_DATE, ''))) return;
    // "17일 밤을 넘겨 18일 0시 20분" is the 18th.
    const [overnight = ''] = new RegExp(`^\\D{1,10}${+day + 1}일`).exec(scan.after(span)) ?? [];
    const isNextDay = overnight && /넘[겨어]/.test(scan.after(span));
    const { rest } = scan;
    add(
      { ...span, end: span.end + (isNextDay ? overnight.length : 0) },
      `${year}-${month}-${isNextDay ? +day + 1 : day}`,
    );
    // The words within it are left for their own finders.
    const within = rest
      .slice(span.start, span.end)
      .replace(/\d+ ?[년월일年月日]?생?/g, (part) => TAKEN.repeat(part.length));
    scan.rest = scan.rest.slice(0, span.start) + within + scan.rest.slice(span.end);
  });
  scan.each(IN_FIGURES, (span, text = '') => {
    if (/\D/.test(text) || dateReadings(text).value) add(span, text);
  });
  scan.each(MONTH_AND_DAY, (span, text = '') => add(span, text));
  // Somebody of whom only the year or month is given, whose time and gender are nobody else's.
  scan.each(`${YEAR} ?년(?:생| ?\\d\\d? ?월)`, (span) => add(span, ''));
  scan.take('occasion', `(?:[양음]력 ?)?\\d\\d? ?월`);
}

export const PERIOD = '(?:오전|오후|새벽|아침|점심|낮|초?저녁|(?:한|오)?밤중?|심야|午[前後]|\\b[ap]\\.?m\\.?)';
const MINUTES = `(?: ?(?:(?:\\d\\d?|${SPOKEN_MINUTE}) ?[분分]|\\d\\d(?![\\d가-힣])|반))?`;
const HOUR = `(?:\\d\\d?|(?<![가-힣])${SPOKEN_HOUR}|(?<=${PERIOD})${SPOKEN_HOUR}) ?[시時](?![간작험])${MINUTES}`;
const DIAL = `(?:\\d\\d? ?[:;] ?\\d\\d(?::\\d\\d)?|${HOUR}|\\d\\d?(?:\\.\\d\\d)?(?= ?[ap]\\.?m\\b)|정오|자정)`;
const CLOCK =
  `(?:${PERIOD}[가-힣 ]{0,4}?)?(?<!\\d)(?:\\d\\d? ?[-~–〜,] ?(?=\\d\\d?시))?${DIAL}(?: ?[ap]\\.?m\\b| ?\\(${PERIOD}\\)| ${PERIOD}(?= *$))?` +
  `|${PERIOD} ?\\d\\d?[. ]?\\d\\d(?!\\d)`;
const NAMED =
  `(?<![가-힣])[${STEMS}]?[조야朝夜]?[${BRANCHES}](?:(?:\\([${BRANCHES}]\\))?[시時](?: ?[초말](?![가-힣])|[초말])?|(?=\\(\\d+:))` +
  `(?: ?\\([\\d:시분 ]+[-~–〜][\\d:시분 ]+\\)| ?\\(\\d\\d?시대\\))?(?=${COPULA}|[생에쯤경라로나]|이[라나]|출생|(?![가-힣]))`;
const ONE_TIME = `(?:${CLOCK}|${NAMED})`;
const TIME = `${ONE_TIME}(?: ?(?:[-~–〜]|에서|부터|이?나|또는|아니면) ?${ONE_TIME})?(?: ?(?:조금 |좀 )?(?:사이|이전|이후|넘어|전(?![가-힣])|전에))?`;
const UNKNOWN = '(?:모름|몰라요?|모릅니다|모르[가-힣]+|미상|unknown)';
const TIME_LABEL = '(?:시간|시각|생시|(?<![가-힣])시|time)[은는]?[ :]{0,3}';

export function findTimes(scan: Scan) {
  const labelled = new RegExp(`${TIME_LABEL}$`);
  const isSure = (span: Span) =>
    labelled.test(scan.before(span)) || BORN.test(scan.after(span).slice(0, 12)) || BORN.test(scan.before(span));
  scan.each(TIME, (span, text = '') => {
    // "밤 10시 결혼 언제 할까요" is a birth's time, and "3시에 통화" is not.
    const followsDate = new RegExp(`${TAKEN}[^가-힣]*(?:[가-힣]{1,2}[^가-힣]+)?$`).test(scan.before(span));
    const isProposed = /^ ?(?:쯤|경)?[에은는도]? ?(?:괜찮|가능|어떠|어때)/.test(scan.after(span));
    const isBirths =
      !isProposed && ((followsDate && !/^ ?(?:쯤|경)?에/.test(scan.after(span))) || !isOccasion(scan, span));
    scan.add({ ...span, kind: isBirths ? 'time' : 'occasion', text, sure: isSure(span) });
  });
  scan.take('time', `(?<![가-힣])${PERIOD}(?=에|${WORD_END})`, isSure);
  scan.take('time', `(?<=${TAKEN}[ /,\\n]{1,3}|${TIME_LABEL})(?:[01]\\d|2[0-3])\\.?[0-5]\\d(?![-\\d가-힣])`, isSure);
  scan.take('time', `${TIME_LABEL}(?:잘 |정확히 )?${UNKNOWN}`, () => true, '모름');
  scan.take('time', `(?<=${TAKEN}[^가-힣${TAKEN}]{0,8}(?:[가-힣]{1,2}[^가-힣]{1,3})?)모름`);
}
