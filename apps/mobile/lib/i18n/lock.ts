import { both } from './table';

export const lock = {
  title: both('앱 잠금', 'App lock'),
  about: both(
    '휴대폰의 생체 인증이나 암호로 앱을 엽니다. 앱 전환 화면에도 내용이 보이지 않습니다.',
    'Opens with this phone’s biometrics or passcode, and shows nothing in the app switcher.',
  ),
  away: both('앱을 벗어난 뒤 잠글 시간', 'Lock after leaving the app'),
  minutes: both(
    (count: number) => (count === 0 ? '바로' : `${count}분`),
    (count) => (count === 0 ? 'At once' : `${count} min`),
  ),
  locked: both('잠겨 있습니다', 'Locked'),
  unlock: both('잠금 해제', 'Unlock'),
  prompt: both('본인 확인', 'Confirm that it is you'),
  noPasscode: both(
    '앱 잠금을 쓰려면 휴대폰 설정에서 화면 잠금을 켜 주세요.',
    'App lock needs a screen lock. Set one in the phone’s settings.',
  ),
};
