import { both, plural, withCommas } from './table';

export const bin = {
  title: both('휴지통', 'Bin'),
  move: both('휴지통으로 옮기기', 'Move to bin'),
  moveDetail: both(
    '휴지통에 넣으면 30일 동안 더보기 → 휴지통에서 되살릴 수 있습니다.',
    'In the bin it can be restored for 30 days, from More → Bin.',
  ),
  moved: both('휴지통으로 옮겼습니다', 'Moved to the bin'),
  kinds: both(
    { client: '고객', session: '상담', group: '그룹' },
    { client: 'Client', session: 'Session', group: 'Group' },
  ),
  sessions: both(
    (count: number) => `상담 ${withCommas(count)}건`,
    (count) => plural(count, 'session'),
  ),
  mergedInto: both(
    (name: string) => `${name} 고객에게 합쳤습니다. 되살려도 상담과 그룹은 돌아오지 않습니다.`,
    (name) => `Merged into ${name}. Restoring brings back no sessions or groups.`,
  ),
  count: both(
    (count: string) => `${count}건`,
    (count) => `${count} in the bin`,
  ),
  daysLeft: both(
    (days: number) => `${days}일 뒤 삭제`,
    (days) => `${plural(days, 'day')} left`,
  ),
  find: both('이름으로 찾기', 'Find by name'),
  restore: both('되살리기', 'Restore'),
  restored: both(
    (title: string) => `되살렸습니다: ${title}`,
    (title) => `Restored: ${title}`,
  ),
  deleteNow: both('지금 삭제', 'Delete now'),
  deleteTitle: both(
    (title: string) => `${title}: 지금 삭제할까요?`,
    (title) => `Delete ${title} now?`,
  ),
  empty: both('휴지통 비우기', 'Empty the bin'),
  emptyTitle: both('휴지통을 비울까요?', 'Empty the bin?'),
  emptyDetail: both(
    (count: string) => `휴지통의 ${count}건과 그 고객들의 상담 기록이 모든 기기에서 지워집니다. 되돌릴 수 없습니다.`,
    (count) =>
      `Everything in the bin (${count}) is erased on all your devices, with those clients’ sessions. This cannot be undone.`,
  ),
  emptying: both('휴지통을 비우는 중', 'Emptying the bin'),
  emptied: both('휴지통을 비웠습니다', 'The bin was emptied'),
  draftsToo: both(
    (count: number) => `쓰다 만 임시 저장본 ${withCommas(count)}건도 함께 지워집니다.`,
    (count) => `It also erases ${plural(count, 'unsaved draft')}.`,
  ),
  nothing: both('휴지통이 비어 있습니다', 'The bin is empty'),
  nothingDetail: both(
    '휴지통으로 옮긴 고객, 상담, 그룹은 30일 동안 여기서 되살릴 수 있습니다.',
    'Clients, sessions and groups that you move here can be restored for 30 days.',
  ),
};
