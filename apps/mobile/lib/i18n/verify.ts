import { both } from './table';

export const verify = {
  mode: both('검증 모드', 'Verification mode'),
  clockTime: both('시계 시각', 'Clock time'),
  daylightSaving: both('서머타임', 'Daylight saving'),
  notInForce: both('시행 기간 아님', 'Not in force'),
  longitude: both('경도', 'Longitude'),
  meridian: both('표준 자오선', 'standard meridian'),
  equationOfTime: both('균시차', 'Equation of time'),
  storedChart: both('진태양시 (저장됨)', 'True solar (stored)'),
  stored: both(
    (school: string) => `${school} (저장됨)`,
    (school) => `${school} (stored)`,
  ),
  timeUsed: both('일주와 시주를 정하는 시각', 'The time that gives day and hour'),
  sameChart: both('시계 시각으로 세워도 명식이 같습니다.', 'The clock time gives the same chart.'),
  nothingCorrected: both(
    '정확한 출생 시각이 없어 시간 보정을 하지 않았습니다.',
    'Without an exact time of birth, no correction is applied.',
  ),
  byClock: both(
    (clock: string) => `시계로 ${clock}`,
    (clock) => `${clock} by the clock`,
  ),
  units: both(
    { day: '일', hour: '시간', minute: '분', second: '초' },
    { day: ' d', hour: ' h', minute: ' min', second: ' s' },
  ),
  startsAfter: both(
    (what: string, distance: string) => `${what} ${distance} 전 출생`,
    (what, distance) => `${what} ${distance} later`,
  ),
  startedBefore: both(
    (what: string, distance: string) => `${what} ${distance} 후 출생`,
    (what, distance) => `${what} ${distance} earlier`,
  ),
  hourStart: both(
    (hour: string) => `${hour} 시작`,
    (hour) => hour,
  ),
  termStart: both('절입', 'Term start'),
  differs: both('다름', 'differs'),
};
