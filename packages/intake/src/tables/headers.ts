import type { Meaning } from './meanings';
import { keyword } from './cell-values';

const BIRTH = '(생년월일시?|생일|출생일시?|출생일자|출생년월일|태어난날짜?|birth(date|day)?|dateofbirth|dob)';

/** The usual names of each column, the surer ones first. One name may have several meanings: the values settle it. */
const NAMES: [Meaning, string][] = [
  ['skip', '가져오지못한이유|whyitwasleftout'],
  [
    'name',
    '(고객|손님|내담자|의뢰인|회원|상담자)?(이름|성명|성함)|(고객|손님|내담자|의뢰인|회원)명|姓名|(client|customer|full|first|given)?name',
  ],
  ['surname', '성씨?|姓|(last|family|sur)name'],
  ['gender', '성별|남[녀여]|건곤|건명곤명|性別|男女|乾坤|gender|sex|mf'],
  [
    'calendar',
    '음양력?|양음력?|양력음력|음력양력|양음윤|음양윤|[력역]법|달력|陰陽|calendar(type)?|solarlunar|lunarsolar',
  ],
  ['leap', '윤[달월]?(여부)?|평[달월]?윤[달월]?|閏月?|(is)?leap(month)?'],
  ['solarDate', `(양력?|solar)(${BIRTH}|date)?|${BIRTH}(양력?|solar)`],
  ['lunarDate', `(음력?|lunar)(${BIRTH}|date)?|${BIRTH}(음력?|lunar)`],
  ['isLunar', '음력(여부)?|(is)?lunar'],
  ['birthDate', `${BIRTH}|생년월일시간|生年月日時?|born|birthdatetime`],
  ['year', '(출생|태어난|생)?[년연]도?|태어난해|生?年|(birth)?year|yearofbirth'],
  ['month', '(출생|태어난|생)?[월달]|生?月|(birth)?month'],
  ['day', '(출생|태어난|생)?일|生?日|(birth)?day'],
  ['birthTime', '(출생|태어난|생|탄생)(시|시간|시각)|生時|birth(time|hour)|timeofbirth|tob'],
  ['minute', '(출생|생)?분|分|(birth)?min(ute)?s?'],
  ['dayHalf', '오전오후|ampm'],
  [
    'phone',
    '(휴대|핸드)(폰|전화)(번호)?|전화(번호)?|연락처|폰번호|hp|(mobile|cell|tele)?phone(number|no)?|mobile|tel|cell|contact',
  ],
  ['place', '출생(지|지역|장소|도시)|태어난(곳|지역|장소)|出生地|birth(place|city)|placeofbirth'],
  ['tags', '(메모)?태그|분류|키워드|(memo)?tags?|labels?|category'],
  [
    'visitDate',
    '(최근|최종|첫)?(상담|방문|내방|감정|간명|접수)(일|일자|일시|날짜)|(visit|session|consultation)(date)?|dateofvisit|lastvisit',
  ],
  ['visitTime', '(상담|방문|예약)시각|(visit|session)time'],
  ['topic', '(상담)?(주제|분야|유형|제목|목적)|질문|고민|topic|subject'],
  ['note', '(상담|감정|간명|풀이)?내용|상담(메모|기록|내역|일지|노트)|(session|visit|consultation)notes?'],
  ['followUp', '(재상담|재방문|후속상담|다음상담|다음방문)(일|일자|날짜|예정일?)?|followup(date)?|nextvisit'],
  ['dayPillar', '일주|日柱|daypillar'],
  ['name', '고객|손님|내담자|client|customer'],
  ['birthTime', '시|시간|시각|시진|時|時間|time|hour'],
  ['visitDate', '날짜|일자|일시|date'],
  ['note', '메모|비고|노트|기록|특이사항|notes?|memo|comments?|remarks?'],
];

const PATTERNS = NAMES.map(([meaning, names]) => ({ meaning, pattern: new RegExp(`^(${names})$`) }));

export interface HeaderMatch {
  meaning: Meaning;
  /** Lower is surer. */
  rank: number;
}

/** What a header may mean. A gloss in brackets is left out if the header means nothing with it: "성별(남/여)". */
export function headerMeanings(header: string): HeaderMatch[] {
  const word = keyword(header);
  const matching = (name: string) => {
    const bare = name.replace(/[-_/·.,:*()[\]?]/g, '');
    return PATTERNS.flatMap(({ meaning, pattern }, rank) => (pattern.test(bare) ? [{ meaning, rank }] : []));
  };
  const whole = matching(word);
  return whole.length > 0 ? whole : matching(word.replace(/[([].*/, ''));
}
