import { both, plural, withCommas } from './table';

export const sync = {
  stopped: both('동기화를 마치지 못함', 'Sync did not finish'),
  now: both('지금 동기화', 'Sync now'),
  running: both('동기화 중', 'Syncing'),
  upToDate: both('모두 동기화됨', 'All synced'),
  unreachable: both('서버에 연결할 수 없음', 'Server not reachable'),
  pending: both(
    (count: number) => `동기화 대기 ${withCommas(count)}건`,
    (count) => `Sync pending · ${plural(count, 'change')}`,
  ),
  last: both(
    (when: string) => `마지막 동기화 ${when}`,
    (when) => `Last synced ${when}`,
  ),
  never: both('아직 동기화하지 않았습니다', 'Not synced yet'),
  fetching: both('기록을 받는 중', 'Fetching your records'),
  fetched: both(
    (count: string, total: string) => `${total}건 중 ${count}건`,
    (count, total) => `${count} of ${total}`,
  ),
  retry: both('다시 시도', 'Retry'),
  fetchWaits: both(
    '서버에 연결되면 이어서 받습니다. 그동안에도 명식을 추가할 수 있습니다.',
    'It goes on once the server answers. You can add a chart meanwhile.',
  ),
  unread: both(
    '더 새로운 버전의 앱에서 저장한 기록이 있습니다. 그대로 보관해 두었으니, 앱을 업데이트하면 볼 수 있습니다.',
    'Some records were saved by a newer version. They are kept as they are: update the app to see them.',
  ),
  clientUnread: both(
    '이 고객은 더 새로운 버전의 앱에서 수정되었습니다. 아래 명식은 수정 전의 것이니 앱을 업데이트해 주세요.',
    'This client was changed in a newer version. The chart below is from before that: update the app.',
  ),
  overLimit: both(
    (count: number) =>
      `서버의 저장 공간이 가득 차서 ${count}건을 보내지 못했습니다. 이 기기에는 그대로 있습니다. 필요 없는 기록을 삭제하거나 서버 운영자에게 문의해 주세요.`,
    (count) =>
      `The server has no room for ${plural(count, 'change')}. Nothing is lost on this device. Delete what you don't need, or ask whoever runs the server.`,
  ),
  cameBack: both(
    '휴지통에 넣을 때 보지 못한 글이 있어, 휴지통에서 다시 꺼냈습니다.',
    'Brought back from the bin, because of a text that was not seen when it went in.',
  ),
  understood: both('확인', 'OK'),
  orphans: both(
    '삭제된 고객이나 상담에 쓰인 글을 따로 보관했습니다.',
    'Some text was written for a client or session that has been deleted. It was kept.',
  ),
  moreOrphans: both(
    (count: number) => `외 ${withCommas(count)}건`,
    (count) => `and ${withCommas(count)} more`,
  ),
  orphansTitle: both('고객 없는 기록', 'Note without a client'),
  rehome: both('다른 고객에게 옮기기', 'Move to a client'),
  orphanDeletion: both('이 글을 삭제합니다. 되돌릴 수 없습니다.', 'This deletes the text. It cannot be undone.'),
  copiesToSettle: both(
    '두 기기에서 같은 상담을 고쳐, 덮어쓰인 글을 충돌 사본으로 남겼습니다.',
    'Two devices changed the same session. The replaced text is kept as a conflict copy.',
  ),
  rivalsToSettle: both(
    '두 기기에서 서로 다르게 저장한 고객이 있습니다.',
    'Two devices saved these clients differently.',
  ),
  rivals: both(
    {
      birth: '두 기기에서 생년월일시를 다르게 저장했습니다.',
      standingNote: '간명 메모가 두 가지로 저장되어 있습니다.',
      phone: '두 기기에서 전화번호를 다르게 저장했습니다.',
      memo: '두 기기에서 태그를 다르게 저장했습니다.',
    },
    {
      birth: 'Two devices saved different births.',
      standingNote: 'There are two versions of the standing note.',
      phone: 'Two devices saved different phone numbers.',
      memo: 'Two devices saved different tags.',
    },
  ),
  inUse: both('지금 쓰는 것', 'In use'),
  rival: both('다른 것', 'The other'),
  keepInUse: both('지금 것 유지', 'Keep this one'),
  takeRival: both('이것으로 바꾸기', 'Use this one'),
  keepBoth: both('둘 다 남기기', 'Keep both'),
  compareTexts: both('비교하기', 'Compare'),
  signInAgain: both(
    '로그인이 만료되었습니다. 기록은 이 기기에 그대로 있으며, 다시 로그인하면 동기화됩니다.',
    'Your sign-in has expired. Your records are safe on this device, and sync once you sign in again.',
  ),
  accountDeleted: both(
    '이 계정은 삭제되었습니다. 이 기기의 기록은 더 이상 동기화되지 않습니다.',
    'This account was deleted. The records on this device no longer sync.',
  ),
  erase: both('이 기기에서 지우기', 'Erase from this device'),
  eraseDetail: both(
    '남아 있는 마지막 사본일 수 있습니다. 지우면 되돌릴 수 없습니다.',
    'This may be the last copy of these records. Erasing it cannot be undone.',
  ),
  setAside: both(
    '서버가 받지 않은 기록이 있습니다. 이 기기에는 남아 있으니, 열어서 고친 뒤 다시 저장해 주세요.',
    'The server refused some records. They are kept on this device: open each, correct it and save again.',
  ),
};
