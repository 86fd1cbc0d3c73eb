// The import preview's words for a ledger's worksheets, and for rows with several people or visits.
import { both, withCommas as number } from './table';

export const ledger = {
  worksheetsRead: both(
    (count: number, names: string) => `읽은 시트 ${count}개: ${names}`,
    (count, names) => `Worksheets read (${count}): ${names}`,
  ),
  worksheetsLeft: both(
    (count: number, names: string) => `읽지 않은 시트 ${count}개: ${names}`,
    (count, names) => `Worksheets left (${count}): ${names}`,
  ),
  chooseWorksheets: both('시트 고르기', 'Choose worksheets'),
  visitsAlone: both('상담 기록', 'visits'),
  person: both(
    (nth: number) => `${nth}번째 사람`,
    (nth) => `Person ${nth}`,
  ),
  visit: both(
    (nth: number) => `${nth}번째 상담`,
    (nth) => `Visit ${nth}`,
  ),
  whose: both('한 행에서 몇 번째', 'Which in the row'),
  doubtfulDates: both(
    (count: number) => `날짜로 읽을 수 없는 상담일 ${number(count)}건은 내용과 함께 간명 메모에 남깁니다.`,
    (count) => `Visit dates that name no day: ${number(count)}. They go to the standing note with their notes.`,
  ),
  unknownPlaces: both(
    (count: number) => `출생지를 모른다고 적힌 ${number(count)}명은 기본 출생지로 계산하고, 간명 메모에 남깁니다.`,
    (count) => `Birthplaces given as unknown: ${number(count)}. They take your default, and the standing note says so.`,
  ),
  choosePlace: both('모두 같은 출생지로 고르기', 'Choose one birthplace for all'),
};
