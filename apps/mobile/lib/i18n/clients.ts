import type { SortPref } from '@saju/records';
import { both, plural, withCommas } from './table';

export const clients = {
  title: both('고객', 'Clients'),
  sortBy: both('정렬', 'Sort by'),
  sorts: both<Record<SortPref, string>>(
    { name: '이름순', recent: '최근 상담', birth: '생년월일', created: '등록순' },
    { name: 'Name', recent: 'Recently consulted', birth: 'Birth date', created: 'Created' },
  ),
  count: both(
    (count: number) => `${withCommas(count)}명`,
    (count) => plural(count, 'client'),
  ),
  empty: both('아직 고객이 없습니다 — 명식을 추가해 보세요', 'No clients yet — add a chart'),
  emptyDetail: both('이름과 생년월일만 있으면 됩니다.', 'A name and a birth date are all it takes.'),
  lastVisit: both(
    (date: string) => `최근 상담 ${date}`,
    (date) => `Last visit ${date}`,
  ),
  plannedVisit: both(
    (date: string) => `상담 예정 ${date}`,
    (date) => `Planned ${date}`,
  ),
  phoneEnd: both(
    (digits: string) => `뒷번호\u00a0${digits}`,
    (digits) => `Phone\u00a0…${digits}`,
  ),
  index: both('이름 첫 글자', 'First letter of the name'),
  all: both('전체', 'All'),
  noVisit: both('상담 기록 없음', 'No visit yet'),
  sections: both('구분', 'Sections'),
  actions: both('고객 메뉴', 'Client actions'),
  deleteTitle: both(
    (name: string) => `${name} 고객을 삭제할까요?`,
    (name) => `Delete ${name}?`,
  ),
  deleteDetail: both(
    (sessions: number) => `명식과 상담 기록 ${sessions}건, 그룹 소속이 모든 기기에서 지워집니다. 되돌릴 수 없습니다.`,
    (sessions) =>
      `The chart, ${plural(sessions, 'session')} and any group memberships are erased on all your devices. This cannot be undone.`,
  ),
  deleted: both('고객을 삭제했습니다', 'Client deleted'),
  noneChosen: both('고객을 고르면 여기에 명식이 보입니다', 'Choose a client to see the chart here'),
  choose: both('고객 선택', 'Choose a client'),
  noneToChoose: both('고를 수 있는 고객이 없습니다', 'There is no client to choose'),
  find: both('이름, 초성, 생년월일', 'Name or birth date'),
};
