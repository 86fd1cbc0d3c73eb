import { useState } from 'react';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { dotted, localDate } from '@/lib/format';
import { useWords } from '@/store/preferences';
import { type Orphan, useOrphanActions, useOrphans } from '@/store/sync/sync';

/** Once those that a notice names are seen to, it names the next. */
const NAMED = 5;

const titleOf = ({ name, at }: Orphan) => dotted(name, localDate(at));

function OrphanDrawer({ orphan, onClose }: { orphan: Orphan; onClose: () => void }) {
  const t = useWords();
  const { rehome, remove } = useOrphanActions(orphan);
  const [step, setStep] = useState<'read' | 'pick' | 'confirm'>('read');
  const read = () => setStep('read');
  return (
    <Drawer title={t.sync.orphansTitle} tall={step === 'pick'} onClose={onClose}>
      {rehome.problem && <Notice kind="error" text={rehome.problem} />}
      {step === 'pick' && <ClientPicker taken={[]} onPick={({ id }) => rehome.run(id)} />}
      {step === 'confirm' && (
        <Confirm detail={t.sync.orphanDeletion} action={t.common.delete} onConfirm={remove} onCancel={read} />
      )}
      {step === 'read' && (
        <Scroll>
          <Text variant="caption" tone="muted">
            {titleOf(orphan)}
          </Text>
          <Text selectable>{orphan.text}</Text>
          <Button label={t.sync.rehome} onPress={() => setStep('pick')} />
          <Button kind="danger" label={t.common.delete} onPress={() => setStep('confirm')} />
        </Scroll>
      )}
    </Drawer>
  );
}

/** The texts that a deletion never saw. They are private, so each stays behind a tap. */
export function OrphanNotice() {
  const t = useWords();
  const orphans = useOrphans() ?? [];
  const [openId, setOpenId] = useState<string>();
  const open = orphans.find(({ id }) => id === openId);
  if (orphans.length === 0) return null;
  return (
    <Notice kind="caution" text={t.sync.orphans}>
      {orphans.slice(0, NAMED).map((orphan) => (
        <MenuRow
          key={orphan.id}
          title={titleOf(orphan)}
          detail={t.sync.orphansTitle}
          onPress={() => setOpenId(orphan.id)}
        />
      ))}
      {orphans.length > NAMED && (
        <Text variant="caption" tone="caution">
          {t.sync.moreOrphans(orphans.length - NAMED)}
        </Text>
      )}
      {open && <OrphanDrawer key={open.id} orphan={open} onClose={() => setOpenId(undefined)} />}
    </Notice>
  );
}
