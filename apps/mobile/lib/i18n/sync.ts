import { both, plural } from './table';

export const sync = {
  stopped: both('동기화를 마치지 못함', 'Sync did not finish'),
  now: both('지금 동기화', 'Sync now'),
  running: both('동기화 중', 'Syncing'),
  upToDate: both('모두 동기화됨', 'All synced'),
  unreachable: both('서버에 연결할 수 없음', 'Server not reachable'),
  pending: both(
    (count: number) => `동기화 대기 ${count}건`,
    (count) => `Sync pending · ${plural(count, 'change')}`,
  ),
  waiting: both('쓰던 기록을 마치면 이어서 받습니다', 'Waiting for your unfinished note'),
  last: both(
    (when: string) => `마지막 동기화 ${when}`,
    (when) => `Last synced ${when}`,
  ),
  never: both('아직 동기화하지 않았습니다', 'Not synced yet'),
  fetching: both(
    (count: string) => `기록을 받는 중입니다. 지금까지 ${count}건.`,
    (count) => `Fetching your records: ${count} so far.`,
  ),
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
