import { keyword } from './cell-values';
import type { Meaning } from './meanings';

const BIRTH = '(생년월일시?|생일|출생일시?|출생일자|출생년월일|태어난날짜?|birth(date|day)?|dateofbirth|dob)';
const DAY = '(일|일자|일시|날짜)';

/** The usual names of each column, the surer ones first. One name may have several meanings: the values settle it. */
const NAMES: [Meaning, string][] = [
  ['skip', '가져오지못한이유|whyitwasleftout'],
  [
    'name',
    '(고객|손님|내담자|의뢰인|회원|상담자)?(이름|성명|성함)|(고객|손님|내담자|의뢰인|회원)명|姓名|(client|customer|full|first|given)?name',
  ],
  ['surname', '성씨?|姓|(last|family|sur)name'],
  ['gender', '성별|남자?[녀여]자?|건곤|건명곤명|性別|男女|乾坤|gender|sex|mf'],
  [
    'calendar',
    '음양력?|양음력?|(양력음력|음력양력)(여부|구분)?|양음윤|음양윤|[력역]법|달력|陰陽|calendar(type)?|solar(or)?lunar|lunar(or)?solar',
  ],
  ['leap', '윤[달월]?(여부)?|평[달월]?윤[달월]?|閏月?|(is)?leap(month)?'],
  ['solarDate', `(양력?|solar)(${BIRTH}|date)?|${BIRTH}(양력?|solar)`],
  ['lunarDate', `(음력?|lunar)(${BIRTH}|date)?|${BIRTH}(음력?|lunar)`],
  ['isLunar', '음력(여부)?|(is)?lunar'],
  ['birthDate', `${BIRTH}|생년월일[과및]?(태어난|출생)?시간|生年月日時?|born|birthdatetime`],
  ['year', '(출생|태어난|생)?[년연]도?|태어난해|生?年|(birth)?year|yearofbirth'],
  ['month', '(출생|태어난|생)?[월달]|生?月|(birth)?month'],
  ['day', '(출생|태어난|생)?일|生?日|(birth)?day'],
  ['birthTime', '(출생|태어난|생|탄생)(시|시간|시각)|生時|birth(time|hour)|timeofbirth|tob'],
  ['minute', '(출생|생)?분|分|(birth)?min(ute)?s?'],
  ['dayHalf', '오전오후|ampm'],
  [
    'phone',
    '(휴대|핸드)(폰|전화)(번호)?|(예약자)?(전화(번호)?|연락처)|폰번호|hp|(mobile|cell|tele)?phone(number|no)?|mobile|tel|cell|contact',
  ],
  ['place', '출생(지|지역|장소|도시)|태어난(곳|지역|장소)|出生地|birth(place|city)|placeofbirth'],
  ['tags', '(메모)?태그|분류|키워드|(memo)?tags?|labels?|category'],
  ['visitDate', `(상담|방문|내방|감정|간명|이용)${DAY}|(visit|session|consultation)(date)?|dateofvisit`],
  ['visitTime', '(상담|방문|예약|이용)시[각간]|(visit|session)time'],
  ['topic', '(상담)?(주제|분야|유형|제목|목적)|질문|고민|topic|subject'],
  ['note', '(상담|감정|간명|풀이)?내용|상담(메모|기록|내역|일지|노트)|(session|visit|consultation)notes?'],
  ['followUp', '(재상담|재방문|후속상담|다음상담|다음방문)(일|일자|날짜|예정일?)?|followup(date)?|nextvisit'],
  ['dayPillar', '일주|日柱|daypillar'],
  ['clientNumber', '(고객|손님|내담자|회원|관리|차트)(번호|코드|id|no)|(client|customer)(id|no|number)'],
  [
    'visitDetail',
    '상담[료비]|복채|감정료|(결제|입금)(금?액|방법|수단)?|금액|비용|요금|예약(번호|상태)|fee|price|paid|amount',
  ],
  ['name', '고객|손님|내담자|(방문자|이용자)(명|이름|성함)?|client|customer'],
  ['name', '(예약자|신청자)(명|이름|성명|성함)?'],
  ['birthTime', '시|시간|시각|시진|時|時間|time|hour'],
  ['visitDate', `예약${DAY}|appointment(date)?|날짜|일자|일시|date`],
  ['visitDate', `(접수|신청|응답|제출)${DAY}|타임스탬프|timestamp|submitted(at|on)?`],
  ['note', '.*(궁금[한하]|싶[은으]).{0,3}(점|것|내용|사항)|(문의|요청|질문|고민)(내용|사항)'],
  ['note', '메모|비고|노트|기록|특이사항|notes?|memo|comments?|remarks?'],
  ['clientNumber', '번호|no|id|number'],
];

const PATTERNS = NAMES.map(([meaning, names]) => ({ meaning, pattern: new RegExp(`^(${names})$`) }));

export interface HeaderMatch {
  meaning: Meaning;
  /** Lower is surer. */
  rank: number;
}

export interface Header {
  /** Which of a row's people or visits the column is of: 배우자, 2, 최근. Empty if it does not say. */
  label: string;
  matches: HeaderMatch[];
}

const OWNER =
  '본인|배우자|(?:궁합)?상대방?|남편|아내|부인|신랑|신부|남자|여자|애인|연인|자녀|아이|아기|아버지|어머니|self|partner|spouse|husband|wife|child|groom|bride';
const ORDINAL = /제?(\d+)(?:회차|차|회|번째|st|nd|rd|th)/;
/** These say whose a column is, whatever follows them. */
const SURE_LABEL = `(?:${OWNER})\\d?|${ORDINAL.source.replace('(\\d+)', '\\d+')}`;
const LABEL = `${SURE_LABEL}|첫|최초|최근|최종|마지막|first|last|latest|[남여부모처]|\\d+`;
const BEFORE = new RegExp(`^(${LABEL})(?:분의|분|의|['’]s)?(.*)$`);
const AFTER = new RegExp(`^(.+?)(${LABEL})$`);
const SURELY_BEFORE = new RegExp(`^(${SURE_LABEL})(.*)$`);

/** A form asks "1. 성함을 입력해주세요." where a list says 성함. What it adds in brackets stays. */
const unasked = (word: string) =>
  word
    .replace(/^q?\d+[.)]/, '')
    .replace(/^(please)?(whatis|enter|select|choose)?your|^(고객님|귀하)의?/, '')
    .replace(/정확[한히]|\d자리|기준|으로/g, '')
    .replace('태어나신', '태어난')
    .replace(/(입력|선택|작성|기입|체크)[해하][^([]*|(적어|알려|써|남겨|골라)주[^([]*/, '')
    .replace(/([은는이가]?(무엇|어떻게|언제|어디|몇시)[^([]*|[은는]\?|인가요)/, '')
    .replace(/[을를](자유롭게|간단히)?/g, '');

const matching = (name: string) =>
  PATTERNS.flatMap(({ meaning, pattern }, rank) => (pattern.test(name) ? [{ meaning, rank }] : []));

const headerOf = (label: string, name: string): Header => ({
  label: label.replace(ORDINAL, '$1'),
  matches: matching(name),
});

function readings(name: string): Header[] {
  const [, before = '', rest = ''] = BEFORE.exec(name) ?? [];
  const [, start = '', after = ''] = AFTER.exec(name) ?? [];
  // Alone, "배우자" heads names, and "2차" or "최근 상담" dates.
  const alone = new RegExp(`^(${OWNER})\\d?$`).test(name) ? 'name' : '';
  const isVisit = /^(상담|방문)$/.test(rest) || (!rest && ORDINAL.test(before));
  return [headerOf('', name), headerOf(before, isVisit ? 'visit' : rest || alone), headerOf(after, start)];
}

const bare = (name: string) => name.replace(/[-_/·.,:*()[\]?#]/g, '');

/** What a header may mean. A gloss in brackets is left out if the header means nothing with it: "성별(남/여)". */
export function readHeader(header: string): Header {
  const word = unasked(keyword(header));
  const spellings = [word, word.replace(/\([^()]*\)$/, ''), word.replace(/[([].*/, '')];
  const found = [...new Set(spellings)].flatMap((each) => readings(bare(each))).find(({ matches }) => matches[0]);
  return found ?? headerOf(SURELY_BEFORE.exec(bare(word))?.[1] ?? '', '');
}

export const headerMeanings = (header: string) => readHeader(header).matches;

const OWN_NOTES =
  /^(?!상담)(.*(비고|메모|노트|특이사항|이력|연혁|사건|지난일)|notes?|memo|remarks?|history|(life)?events?)$/;

/** Whether a column holds the practitioner's own notes on a client. */
export const isOwnNotes = (header: string) => OWN_NOTES.test(keyword(header));

/** 배우자 for the person whose names stand under "배우자 이름". */
export const labelOf = (columns: { field: string; header: string }[]) =>
  readHeader(columns.find(({ field }) => field === 'name')?.header ?? '').label;

const GENDER_BY_LABEL: [string, RegExp][] = [
  ['M', /^(남|남자|남편|신랑|부|아버지|husband|groom)$/],
  ['F', /^(여|여자|아내|부인|처|신부|모|어머니|wife|bride)$/],
];

export const genderOfLabel = (label: string) => GENDER_BY_LABEL.find(([, labels]) => labels.test(label))?.[0];

/** The label in a cell that spans several headers: 배우자 for "배우자 정보". */
export function labelAbove(cell: string): string {
  const [, label = '', rest = ''] = SURELY_BEFORE.exec(bare(keyword(cell))) ?? [];
  return /^(정보|사주|상담|방문|인적사항|details|visit)?$/.test(rest) ? label : '';
}
