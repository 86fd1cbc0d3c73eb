import { browser } from './browser';
import { both } from './table';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const common = {
  appName: both('사주 상담록', 'Saju Log'),
  back: both('뒤로', 'Back'),
  close: both('닫기', 'Close'),
  cancel: both('취소', 'Cancel'),
  clear: both('지우기', 'Clear'),
  done: both('완료', 'Done'),
  next: both('다음', 'Next'),
  save: both('저장', 'Save'),
  edit: both('수정', 'Edit'),
  delete: both('삭제', 'Delete'),
  remove: both(
    (name: string) => `${name} 빼기`,
    (name) => `Remove ${name}`,
  ),
  retry: both('다시 시도', 'Try again'),
  loading: both('불러오는 중', 'Loading'),
  showMore: both('더 보기', 'Show more'),
  today: both('오늘', 'Today'),
  none: both('없음', 'None'),
  monthDay: both(
    (month: number, day: number) => `${month}월 ${day}일`,
    (month, day) => `${MONTHS[month - 1]} ${day}`,
  ),
  monthName: both(
    (month: number) => `${month}월`,
    (month) => MONTHS[month - 1] ?? '',
  ),
  tooLong: both(
    (limit: string, over: string) => `${limit}자까지 저장할 수 있습니다. ${over}자를 줄여 주세요.`,
    (limit, over) => `The limit is ${limit} characters. Remove ${over}.`,
  ),
  failed: both('문제가 생겼습니다. 잠시 뒤 다시 시도해 주세요.', 'Something went wrong. Try again shortly.'),
  offline: both(
    '서버에 연결할 수 없습니다. 인터넷 연결을 확인해 주세요.',
    'The server cannot be reached. Check your connection.',
  ),
  missing: both('찾을 수 없습니다', 'Nothing here'),
  missingDetail: both('삭제되었거나 주소가 잘못되었습니다.', 'It was deleted, or the address is wrong.'),
  toClients: both('고객 목록으로', 'Go to Clients'),
  crashed: both('화면을 표시하지 못했습니다', 'This screen could not be shown'),
  crashedDetail: both('저장된 기록과 임시 저장본은 그대로 있습니다.', 'Your saved records and drafts are untouched.'),
};

export const storage = {
  ...browser,
  cannotOpen: both('기록을 열 수 없습니다', 'Your records could not be opened'),
  cannotRead: both('기록을 읽지 못했습니다', 'Your records could not be read'),
  problems: both(
    {
      newerVersion: '더 새로운 버전의 앱이 저장한 기록입니다. 앱을 업데이트해 주세요. 기록은 그대로 있습니다.',
      otherTab: '다른 탭에서 앱이 열려 있습니다. 그 탭을 닫고 다시 시도해 주세요.',
      diskFull: '기기의 저장 공간이 부족합니다. 공간을 확보한 뒤 다시 시도해 주세요. 지워진 내용은 없습니다.',
      other: '기기 저장소에 문제가 생겼습니다. 지워진 내용은 없으니 다시 시도해 주세요.',
    },
    {
      newerVersion: 'A newer version of the app saved these records. Update the app; nothing was changed.',
      otherTab: 'The app is open in another tab. Close that tab and try again.',
      diskFull: 'This device is out of storage. Free some space and try again; nothing was erased.',
      other: 'The storage on this device failed. Nothing was erased; try again.',
    },
  ),
};
