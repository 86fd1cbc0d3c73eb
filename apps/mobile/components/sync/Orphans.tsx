import { useState } from 'react';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { Notice } from '@/components/ui/Notice';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { localDate } from '@/lib/format';
import { useWords } from '@/store/preferences';
import { type Orphan, useOrphanActions, useOrphans } from '@/store/sync/sync';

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
            {localDate(orphan.at)}
          </Text>
          <Text selectable>{orphan.text}</Text>
          <Button label={t.sync.rehome} onPress={() => setStep('pick')} />
          <Button kind="danger" label={t.common.delete} onPress={() => setStep('confirm')} />
        </Scroll>
      )}
    </Drawer>
  );
}

/** Texts whose client is gone for good, one at a time. */
export function OrphanNotice() {
  const t = useWords();
  const first = useOrphans()?.[0];
  const [open, setOpen] = useState(false);
  if (!first) return null;
  return (
    <Notice kind="caution" text={t.sync.orphans}>
      <Button kind="quiet" label={t.sync.orphansTitle} onPress={() => setOpen(true)} />
      {open && <OrphanDrawer key={first.id} orphan={first} onClose={() => setOpen(false)} />}
    </Notice>
  );
}
