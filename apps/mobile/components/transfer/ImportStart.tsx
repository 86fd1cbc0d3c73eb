import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { dateAndTime, dotted, firstWords } from '@/lib/format';
import { onDroppedFile } from '@/lib/platform/pick-file';
import { type Import, type LastImport, useLastImport } from '@/store/transfer/import';
import { useWords } from '@/store/preferences';
import { ImportFrame } from './ImportFrame';

function Undoable({ last, onUndo }: { last: LastImport; onUndo: () => void }) {
  const t = useWords();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const undo = () => {
    close();
    onUndo();
  };
  return (
    <Card testID="last-import">
      <Column gap="sm">
        <Column gap="none">
          <Text variant="detail" tone="muted">
            {dotted(t.transfer.lastImport, dateAndTime(last.at))}
          </Text>
          <Text variant="heading">
            {dotted(
              t.transfer.counts(last.clients, last.sessions),
              last.changes > 0 && t.importAgain.changes(last.changes),
            )}
          </Text>
          <Text variant="detail" tone="secondary">
            {firstWords(last.fileName, 60)}
          </Text>
        </Column>
        <Button kind="secondary" icon="arrow-undo-outline" label={t.transfer.undo} onPress={() => setAsking(true)} />
      </Column>
      {asking && (
        <Drawer title={t.transfer.undo} onClose={close}>
          <Confirm detail={t.transfer.undoDetail} action={t.transfer.undo} onConfirm={undo} onCancel={close} />
        </Drawer>
      )}
    </Card>
  );
}

/** Before a file is chosen, and after it was imported. */
export function ImportStart({ work: { job, outcome, pick, undo, saveLeftOut } }: { work: Import }) {
  const t = useWords();
  const { data: last } = useLastImport();
  const { desk } = useTheme();
  const imported = outcome?.did === 'import';
  const leftOut = outcome?.leftOut ?? [];
  const action = imported && <Button label={t.common.toClients} onPress={() => router.dismissTo('/')} />;
  return (
    <ImportFrame job={job} action={action} onDrop={pick}>
      {imported ? (
        <EmptyState icon="checkmark" title={t.transfer.imported} />
      ) : (
        <EmptyState icon="grid-outline" title={t.transfer.invitation} detail={t.transfer.invitationDetail}>
          <Button icon="document-outline" label={t.transfer.pick} onPress={pick} />
          {desk && onDroppedFile && (
            <Text variant="detail" tone="muted" center>
              {t.desk.drop}
            </Text>
          )}
        </EmptyState>
      )}
      {outcome?.did === 'undo' && <Notice text={t.transfer.undone} />}
      {leftOut.length > 0 && (
        <Notice kind="caution" text={t.transfer.wereLeftOut(leftOut.length)}>
          <Button kind="secondary" label={t.transfer.saveLeftOut} onPress={() => saveLeftOut(leftOut)} />
        </Notice>
      )}
      {last && <Undoable last={last} onUndo={undo} />}
      {imported && <Button kind="quiet" label={t.transfer.pickAnother} onPress={pick} />}
    </ImportFrame>
  );
}
