import { client, session } from '../support/records';

export function records() {
  const [disputed, gone] = [
    client('월매', '1960-03-02', '10:00', { standingNote: '용신 수', phone: '010-0000-1234' }),
    client('지운 고객'),
  ];
  const { id, ...fields } = disputed.record;
  const rival = (lost) => ({ kind: 'rival', record: { ...gone.record, id: crypto.randomUUID(), clientId: id, lost } });
  const rivals = [
    rival({ ...fields, birthTime: '14:30' }),
    rival({ standingNote: '자녀 둘, 큰아이는 유학 중' }),
    rival({ phone: '010-0000-5678' }),
  ];
  const marker = { ...gone, record: { ...gone.record, deletedAt: gone.record.updatedAt } };
  return [disputed, ...rivals, marker, session(gone, '이사', '삭제된 고객 앞으로 쓴 글', { formerName: '지운 고객' })];
}

export async function tour({ phone, t, seen, inScreen }) {
  await seen('sync-notices', phone.screen.getByText(t.sync.orphansTitle));
  await phone.row(t.sync.orphansTitle);
  await seen('sync-orphan', phone.button(t.sync.rehome));
  await phone.tap(t.common.close);
  await phone.tap('월매');
  await seen('sync-births', inScreen('other-birth'));
  await phone.tap(t.sync.compareTexts);
  await seen('sync-texts', phone.button(t.sync.keepBoth));
}
