import { both, plural } from './table';

export const signIn = {
  title: both('로그인', 'Sign in'),
  tagline: both('정확한 명식과 모든 상담 기록을 한곳에.', 'Exact charts and every consultation, in one place.'),
  email: both('이메일', 'Email'),
  emailHint: both('비밀번호 대신 6자리 코드를 보내 드립니다.', 'We send a six-digit code; there is no password.'),
  badEmail: both('name@example.com 형식으로 입력해 주세요.', 'Enter an address such as name@example.com.'),
  sendCode: both('코드 받기', 'Send code'),
  code: both('인증 코드', 'Sign-in code'),
  sentTo: both(
    (email: string) => `${email} 주소로 보낸 6자리 코드를 입력해 주세요.`,
    (email) => `Enter the six-digit code sent to ${email}.`,
  ),
  haveCode: both('이미 받은 코드 입력하기', 'I already have a code'),
  resend: both('코드 다시 받기', 'Send a new code'),
  resent: both('새 코드를 보냈습니다', 'A new code was sent'),
  otherEmail: both('다른 이메일 사용', 'Use another email'),
  noAddress: both(
    '이 빌드에는 서버 주소가 없습니다. EXPO_PUBLIC_API_URL을 지정해 다시 빌드해야 합니다.',
    'This build has no server address. It must be built again with EXPO_PUBLIC_API_URL set.',
  ),
  offline: both('로그인하려면 인터넷 연결이 필요합니다', 'Sign-in needs a connection'),
  wrongCode: both('코드가 맞지 않습니다. 다시 확인해 주세요.', 'That code is not right. Check it and try again.'),
  spentCode: both('더 쓸 수 없는 코드입니다. 새 코드를 받아 주세요.', 'That code no longer works. Ask for a new one.'),
  wait: both(
    (seconds: number) =>
      `요청이 너무 잦습니다. ${seconds < 120 ? `${seconds}초` : `${Math.ceil(seconds / 60)}분`} 뒤에 다시 시도해 주세요.`,
    (seconds) =>
      `Too many requests. Try again in ${seconds < 120 ? plural(seconds, 'second') : plural(Math.ceil(seconds / 60), 'minute')}.`,
  ),
  mailFailed: both(
    '메일을 보내지 못했습니다. 잠시 뒤 다시 시도해 주세요.',
    'The email could not be sent. Try again shortly.',
  ),
  kept: both(
    (email: string, date: string) =>
      `${date}에 로그아웃한 ${email} 계정의 기록이 이 기기에 남아 있습니다. 그사이 계정을 삭제하지 않았다면, 다시 로그인할 때 보내지 못한 변경을 보냅니다.`,
    (email, date) =>
      `The records of ${email}, signed out on ${date}, are still on this device. Unless the account has been deleted since, signing in again sends what is unsent.`,
  ),
  keptOfDeleted: both(
    (email: string, date: string) =>
      `${date}에 로그아웃한 ${email} 계정은 삭제되었습니다. 그 기록이 이 기기에 남아 있으나, 더는 보낼 수 없습니다.`,
    (email, date) =>
      `The account of ${email} that signed out on ${date} was deleted. Its records are still on this device, and can no longer be sent.`,
  ),
  keptUnnamed: both(
    '전에 로그아웃한 계정의 기록이 이 기기에 남아 있습니다. 계정을 삭제하지 않았다면, 그 계정으로 로그인할 때 보내지 못한 변경을 보냅니다.',
    'The records of an earlier account are still on this device. Unless it has been deleted, signing in to it sends what is unsent.',
  ),
  eraseKept: both('남은 기록 지우기', 'Erase these records'),
  eraseKeptDetail: both(
    '이 계정의 기록을 이 기기에서 지웁니다. 보내지 못한 변경과 임시 저장본은 다른 곳에 없어 되살릴 수 없습니다. 서버에 있는 기록은 그대로입니다.',
    'The records of this account are erased from this device. Its unsent changes and drafts exist nowhere else, and cannot be brought back. What is on the server stays.',
  ),
  eraseForGood: both('영구히 지우기', 'Erase for good'),
};

export const account = {
  more: both('더보기', 'More'),
  manual: both('사용 설명서', 'Manual'),
  sections: both(
    { records: '기록', charts: '명식', sheet: '고객용 PDF', device: '이 기기', account: '계정' },
    { records: 'Records', charts: 'Charts', sheet: 'On the PDF', device: 'This device', account: 'Account' },
  ),
  displayName: both('상호·상담가명', 'Display name'),
  displayNameHint: both('PDF와 사진 아래쪽에 실립니다.', 'It is printed at the foot of the PDF and the picture.'),
  contactLine: both('연락처 한 줄', 'Contact line'),
  contactLineHint: both(
    '전화번호나 주소 등. PDF와 사진 아래쪽에 실립니다.',
    'A phone number or an address, printed at the foot of the PDF and the picture.',
  ),
  notSet: both('정하지 않음', 'Not set'),
  defaultPlace: both('기본 출생지', 'Default birthplace'),
  language: both('언어', 'Language'),
  languages: both(
    { system: '기기 설정', ko: '한국어', en: 'English' },
    { system: 'System', ko: '한국어', en: 'English' },
  ),
  theme: both('화면 테마', 'Theme'),
  themes: both(
    { system: '기기 설정', light: '밝게', dark: '어둡게' },
    { system: 'System', light: 'Light', dark: 'Dark' },
  ),
  textSize: both('글자 크기', 'Text size'),
  textSizes: both(
    { usual: '보통', large: '조금 크게', larger: '크게', largest: '아주 크게' },
    { usual: 'Standard', large: 'Large', larger: 'Larger', largest: 'Largest' },
  ),
  signOut: both('로그아웃', 'Sign out'),
  signOutClean: both(
    '저장한 기록은 모두 서버에 있어, 이 기기에서 지워져도 다시 로그인하면 돌아옵니다. 글의 이전 버전과 가져오기 되돌리기는 이 기기에만 있어 사라집니다.',
    'Your records are on the server. They are removed from this device, and come back when you sign in again. Earlier versions of texts and Undo import exist only here, and are erased for good.',
  ),
  signOutUnsent: both(
    '아직 보내지 못한 변경이나 임시 저장본이 있습니다. 기록은 이 기기에 남겨 두었다가 다음 로그인 때 보냅니다.',
    'Some changes or drafts have not been sent. Your records stay on this device for the next sign-in.',
  ),
  delete: both('계정 삭제', 'Delete account'),
  deleteDetail: both(
    '계정과 모든 고객, 상담 기록이 서버와 이 기기에서 영구히 지워집니다. 되돌릴 수 없습니다.',
    'The account and all its clients and sessions are erased for good, on the server and on this device. This cannot be undone.',
  ),
  gone: both(
    '삭제된 계정이라 저장할 수 없습니다. 기록은 읽고 내보낼 수 있습니다.',
    'This account was deleted, so nothing can be saved. Its records can still be read and exported.',
  ),
  deleteConfirm: both('확인을 위해 이메일 주소를 입력해 주세요', 'Type your email address to confirm'),
  disclaimer: both(
    '이 앱은 계산하고 기록할 뿐, 풀이는 상담가의 몫입니다.',
    'This app calculates and records. All interpretation is yours.',
  ),
};
