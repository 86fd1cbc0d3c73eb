import type { Period, RelationKind, Samjae, School, Star } from '@saju/engine';
import { both, plural } from './table';

const words = (list: string) => list.split(' ');

export const luck = {
  periods: both<Record<Period, string>>(
    { cycle: '대운', annual: '세운', monthly: '월운' },
    { cycle: 'Cycle', annual: 'Annual', monthly: 'Monthly' },
  ),
  age: both(
    (years: number) => `만\u00a0${years}`,
    (years) => `age\u00a0${years}`,
  ),
  nextYear: both('다음 해', 'Next year'),
  today: both('오늘로', 'Today'),
  againstChart: both('운과 원국', 'Luck and the chart'),
  /** Beside their characters, these need not say whether they are of stems or of branches. */
  shortKinds: both<Partial<Record<RelationKind, string>>>(
    { stemCombine: '합', stemClash: '충', branchCombine: '합' },
    { stemCombine: 'combine', stemClash: 'clash' },
  ),
  selfPunishment: both('자형', 'self-punishment'),
  kinds: both(
    (names: string[]) => names.join('·'),
    (names) => names.join(', '),
  ),
  /** 丁壬합 and 丑未충·형, but 卯未 반합. */
  relation: both(
    (hanja: string, name: string) => (/^.(·|$)/.test(name) ? hanja + name : `${hanja}\u00a0${name}`),
    (hanja, name) => `${hanja}\u00a0${name}`,
  ),
  solarMonths: both(
    Array.from({ length: 12 }, (_, index) => `${index + 1}월`),
    words('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
  ),
  monthRelations: both('합 · 충 · 형', 'combine · clash · punishment'),
  /** The gods of a stem and a branch. English ones are long, and may be `stacked`. */
  gods: both<(stem: string, branch: string, stacked: boolean) => string>(
    (stem, branch) => `${stem} ${branch}`,
    (stem, branch, stacked) => stem + (stacked ? '\n' : ' · ') + branch,
  ),
  downward: both(
    (rows: string) => `위에서부터 ${rows}`,
    (rows) => `↓ ${rows}`,
  ),
  rows: both({ gods: '십성', stage: '12운성', stars: '신살' }, { gods: 'Ten gods', stage: 'Stage', stars: 'Stars' }),
};

/** Stars go by their Korean names in English too: a translation would say what they mean. */
export const stars = {
  title: both('신살 표시', 'Stars shown'),
  none: both('표시 안 함', 'None'),
  kinds: both(
    {
      twelve: '12신살 (연지 기준)',
      twelveByDay: '12신살 (일지 기준)',
      stars: '신살',
      samjae: '삼재',
      yearVoid: '년공망',
      napeum: '납음',
      animal: '띠',
    },
    {
      twelve: 'Twelve stars by the year',
      twelveByDay: 'Twelve stars by the day',
      stars: 'Spirit stars',
      samjae: 'Samjae years',
      yearVoid: 'Year void',
      napeum: 'Napeum',
      animal: 'Zodiac animal',
    },
  ),
  each: both('신살 하나씩 고르기', 'Each spirit star'),
  twelve: both(
    words('겁살 재살 천살 지살 연살 월살 망신살 장성살 반안살 역마살 육해살 화개살'),
    words('Geopsal Jaesal Cheonsal Jisal Yeonsal Wolsal Mangsin Jangseong Banan Yeokma Yukhae Hwagae'),
  ),
  byDay: both(
    (name: string) => `${name} (일)`,
    (name) => `${name} (day)`,
  ),
  names: both<Record<Star, string>>(
    {
      cheoneul: '천을귀인',
      cheondeok: '천덕귀인',
      woldeok: '월덕귀인',
      munchang: '문창귀인',
      hakdang: '학당귀인',
      taegeuk: '태극귀인',
      geumyeo: '금여',
      amnok: '암록',
      dohwa: '도화',
      yeokma: '역마',
      hwagae: '화개',
      yangin: '양인',
      hongyeom: '홍염',
      baekho: '백호',
      goegang: '괴강',
      goran: '고란',
      hyeonchim: '현침',
      gosin: '고신',
      gwasuk: '과숙',
      gwimun: '귀문관',
    },
    {
      cheoneul: 'Cheoneul',
      cheondeok: 'Cheondeok',
      woldeok: 'Woldeok',
      munchang: 'Munchang',
      hakdang: 'Hakdang',
      taegeuk: 'Taegeuk',
      geumyeo: 'Geumyeo',
      amnok: 'Amnok',
      dohwa: 'Dohwa',
      yeokma: 'Yeokma',
      hwagae: 'Hwagae',
      yangin: 'Yangin',
      hongyeom: 'Hongyeom',
      baekho: 'Baekho',
      goegang: 'Goegang',
      goran: 'Goran',
      hyeonchim: 'Hyeonchim',
      gosin: 'Gosin',
      gwasuk: 'Gwasuk',
      gwimun: 'Gwimun',
    },
  ),
  samjae: both<Record<Samjae, string>>(
    { entering: '들삼재', staying: '눌삼재', leaving: '날삼재' },
    { entering: 'Samjae 1/3', staying: 'Samjae 2/3', leaving: 'Samjae 3/3' },
  ),
  napeum: both(
    words(
      '해중금 노중화 대림목 노방토 검봉금 산두화 간하수 성두토 백랍금 양류목 천중수 옥상토 벽력화 송백목 장류수 사중금 산하화 평지목 벽상토 금박금 복등화 천하수 대역토 차천금 상자목 대계수 사중토 천상화 석류목 대해수',
    ),
    'Sea metal,Furnace fire,Forest wood,Road earth,Sword metal,Peak fire,Stream water,Rampart earth,Wax metal,Willow wood,Spring water,Roof earth,Thunder fire,Pine wood,River water,Sand metal,Foothill fire,Plain wood,Wall earth,Foil metal,Lamp fire,Sky water,Highway earth,Hairpin metal,Mulberry wood,Torrent water,Sand earth,Sky fire,Pomegranate wood,Ocean water'.split(
      ',',
    ),
  ),
  /** By the year's branch. */
  animals: both(
    words('쥐 소 호랑이 토끼 용 뱀 말 양 원숭이 닭 개 돼지').map((animal) => `${animal}띠`),
    words('Rat Ox Tiger Rabbit Dragon Snake Horse Goat Monkey Rooster Dog Pig'),
  ),
};

type Named<Part extends keyof School> = Record<School[Part], string>;

export const school = {
  title: both('계산 방식', 'School of calculation'),
  standard: both('기본 (진태양시 · 정자시)', 'Standard (true solar time, day turns at 23:00)'),
  parts: both<Record<keyof School, string>>(
    { correction: '시간 보정', ratHour: '자시', startingAge: '대운수' },
    { correction: 'Time correction', ratHour: '子 hour', startingAge: 'Starting age' },
  ),
  names: both<Named<'correction' | 'ratHour' | 'startingAge'>>(
    {
      trueSolar: '진태양시',
      longitude: '경도 보정',
      flat30: '−30분 보정',
      clock: '보정 없음',
      nextDay: '정자시',
      sameDay: '야자시',
      exact: '대운수 시각 기준',
      wholeDays: '대운수 날짜 기준',
    },
    {
      trueSolar: 'True solar time',
      longitude: 'Longitude only',
      flat30: 'Flat −30 minutes',
      clock: 'No correction',
      nextDay: 'Day turns at 23:00',
      sameDay: 'Day turns at midnight',
      exact: 'Starting age by exact time',
      wholeDays: 'Starting age by whole days',
    },
  ),
  rules: both<Named<'correction' | 'ratHour' | 'startingAge'>>(
    {
      trueSolar: '출생지의 경도와 균시차를 반영합니다.',
      longitude: '경도만 반영하고 균시차는 뺍니다.',
      flat30: '전국을 동경 127.5°로 봅니다. 해외 출생은 경도 보정과 같습니다.',
      clock: '서머타임도 빼지 않고 시계 그대로 봅니다.',
      nextDay: '23시부터 다음 날 일주를 씁니다.',
      sameDay: '자정까지 그날 일주를 쓰고, 시주는 다음 날 자시를 씁니다.',
      exact: '절입까지의 시간을 3일에 1년으로 나누어 반올림합니다.',
      wholeDays: '절입일까지의 날수를 3으로 나누어, 1은 버리고 2는 올립니다.',
    },
    {
      trueSolar: "The birthplace's longitude and the equation of time.",
      longitude: 'Without the equation of time.',
      flat30: 'All of Korea at 127.5°E. Births abroad go by longitude.',
      clock: 'The clock as it stood, daylight saving left in.',
      nextDay: "From 23:00 the day pillar is the next day's.",
      sameDay: "The day pillar stays until midnight; the hour is the next day's 子.",
      exact: 'The time to the term, three days to a year, rounded.',
      wholeDays: 'The days between the two dates, divided by three and rounded.',
    },
  ),
  differs: both(
    (pillars: string[]) => `다른 방식으로는 ${pillars.join('·')}가 다릅니다`,
    (pillars) => `Another school gives another ${pillars.join(' or ').toLowerCase()} pillar`,
  ),
  charts: both('계산 방식별 명식', 'Charts by school'),
  allAgree: both('어느 계산 방식으로도 명식이 같습니다.', 'Every school gives this chart.'),
  inUse: both('지금 쓰는 명식', 'In use'),
  useForClient: both('이 고객에게 적용', 'Use this for this client'),
  forClient: both(
    '이 고객에게만 적용됩니다. 지난 상담은 그때 본 명식을 그대로 간직합니다.',
    'For this client only. Earlier sessions keep the pillars that they were read with.',
  ),
  forNew: both('새로 추가하는 고객에게 적용됩니다.', 'New clients get this school.'),
  becomes: both('바뀐 뒤', 'becomes'),
  offer: both(
    (count: number) => `기존 고객 ${count}명에게도 적용할까요?`,
    (count) => `Apply it to ${plural(count, 'existing client')} too?`,
  ),
  changing: both(
    (count: number) => `${count}명의 명식이 바뀝니다. 지난 상담은 그때 본 명식을 그대로 간직합니다.`,
    (count) =>
      `The pillars of ${plural(count, 'client')} would change. Sessions keep the pillars that they were read with.`,
  ),
  noneChanging: both('명식이 바뀌는 고객은 없습니다.', "Nobody's pillars would change."),
  apply: both('기존 고객에게도 적용', 'Apply to existing clients'),
  onlyNew: both('새 고객에게만', 'Only new clients'),
  applied: both(
    (count: number) => `${count}명에게 적용했습니다`,
    (count) => `Applied to ${plural(count, 'client')}`,
  ),
};

export const shown = {
  title: both('고객에게 보여주기', 'Show to client'),
  genders: both({ M: '건명', F: '곤명' }, { M: 'Male', F: 'Female' }),
  stars: both('신살 보이기', 'Show stars'),
  leave: both('보여주기 끝내기', 'Stop showing'),
};
