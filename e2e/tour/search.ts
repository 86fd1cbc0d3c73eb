import { client, session } from '../support/records';

const caller = client('김민지', '1988-03-14', '09:00', {
  calendarInput: 'lunar',
  memo: '소개\n약사',
  phone: '010-0000-5678',
  standingNote: '정관격, 용신 水. 큰딸이 내년에 수능.',
});

export const records = () => [
  caller,
  client('김민지', '1975-03-21'),
  session(caller, '자녀 진로', '큰딸의 수능 뒤에 이사.'),
];

export async function tour({ phone, t, seen, inScreen }) {
  await seen('clients', phone.screen.getByText(t.sessions.followUpsDue(2)));
  await phone.row(t.search.entry);
  await seen('search-start', phone.screen.getByText(t.search.intro));
  await phone.field(t.search.title).fill('이사');
  await seen('search', inScreen('match'));
  await phone.field(t.search.title).fill('무토 묘월 수능');
  await seen('search-casebook', phone.screen.getByTestId('standing-note'));
  await phone.field(t.search.title).fill('무진 수능');
  await seen('search-near', phone.button(t.search.tryInstead('무진일주 수능')));
  await phone.row(t.search.anyTime);
  await seen('search-period', phone.drawer.getByText(t.search.months(3)));
  await phone.choose(t.search.months(12));
  await phone.field(t.search.title).fill('큰딸 수능');
  await seen('search-client', inScreen('client'));
}
