import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pending } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Gutter } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toasts';
import { withCommas } from '@/lib/format';
import { useAction } from '@/store/data/action';
import { type BinRow, useBin, useBinCount, useBinList, useDraftWarning } from '@/store/bin/bin';
import { useWords } from '@/store/preferences';
import { BinItem, binTitle } from './BinItem';
import { EmptyBin } from './EmptyBin';

/** More than fill the screen. */
const SEARCHED_FROM = 8;

function DeleteNow({ row, onClose }: { row: BinRow; onClose: () => void }) {
  const t = useWords();
  const { remove } = useBin();
  const detail = row.kind === 'client' ? t.clients.deleteDetail(row.sessions) : t.sessions.deleteDetail;
  return (
    <Confirm
      detail={detail + useDraftWarning(row.id)}
      action={t.common.delete}
      onConfirm={() => remove(row).then(onClose)}
      onCancel={onClose}
    />
  );
}

export function BinList() {
  const t = useWords();
  const bin = useBin();
  const [name, setName] = useState('');
  const rows = useBinList(name);
  const count = useBinCount().data ?? 0;
  const [asking, setAsking] = useState<BinRow | 'all'>();
  const close = () => setAsking(undefined);
  const restore = useAction(async (row: BinRow) => {
    if (await bin.restore(row)) toast(t.bin.restored(binTitle(row)));
    else router.push('/paywall?for=restore');
  });
  const nothing = name.trim() ? (
    <EmptyState icon="search-outline" title={t.search.nothing} />
  ) : (
    <EmptyState icon="trash-outline" title={t.bin.nothing} detail={t.bin.nothingDetail} />
  );

  return (
    <>
      <Gutter>
        {(count >= SEARCHED_FROM || name !== '') && (
          <SearchField label={t.bin.find} placeholder={t.bin.find} query={name} onChange={setName} />
        )}
        {restore.problem && <Notice kind="error" text={restore.problem} />}
      </Gutter>
      <List
        items={rows.data ?? []}
        restartOn={name}
        onEnd={rows.loadMore}
        header={
          count > 0 ? (
            <Row spread wrap>
              <Text variant="label" tone="muted">
                {t.bin.count(withCommas(count))}
              </Text>
              <Button kind="quiet" label={t.bin.empty} onPress={() => setAsking('all')} />
            </Row>
          ) : undefined
        }
        empty={rows.data ? nothing : <Pending of={rows} />}
        row={(row) => <BinItem row={row} onRestore={() => restore.run(row)} onDelete={() => setAsking(row)} />}
      />
      {asking && (
        <Drawer title={asking === 'all' ? t.bin.emptyTitle : t.bin.deleteTitle(binTitle(asking))} onClose={close}>
          {asking === 'all' ? <EmptyBin count={count} onClose={close} /> : <DeleteNow row={asking} onClose={close} />}
        </Drawer>
      )}
    </>
  );
}
