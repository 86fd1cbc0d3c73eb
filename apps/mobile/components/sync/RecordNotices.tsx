// Notices that name records, each of which opens. At a desk they stand beside a chart, so there they give no topic.
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/components/ui/theme';
import { dotted, localDate } from '@/lib/format';
import { useWords } from '@/store/preferences';
import {
  type SetAside,
  useClientsWithRivals,
  useConflictCopies,
  useDismissReturns,
  useReturns,
  useSetAside,
} from '@/store/sync/sync';

function open({ kind, id, clientId }: Pick<SetAside, 'kind' | 'id' | 'clientId'>) {
  if (kind === 'session') router.push(`/session/${id}`);
  else if (kind === 'phrase') router.push('/phrases');
  else router.push(kind === 'group' ? `/group/${id}` : `/client/${clientId}`);
}

export function SetAsideNotice({ count }: { count: number }) {
  const t = useWords();
  const { desk } = useTheme();
  return (
    <Notice kind="caution" text={t.sync.setAside}>
      {useSetAside(count)?.map((record) => (
        <MenuRow
          key={record.id}
          title={dotted(record.name, !desk && record.topic)}
          detail={record.reason}
          onPress={() => open(record)}
        />
      ))}
    </Notice>
  );
}

export function ReturnsNotice() {
  const t = useWords();
  const returns = useReturns();
  const dismiss = useDismissReturns();
  if (!returns?.length) return null;
  return (
    <Notice text={t.sync.cameBack}>
      {returns.map(({ kind, id, name }) => (
        <MenuRow key={id} title={name} detail={t.bin.kinds[kind]} onPress={() => open({ kind, id, clientId: id })} />
      ))}
      <Button kind="quiet" label={t.sync.understood} onPress={dismiss.run} />
    </Notice>
  );
}

export function RivalsNotice() {
  const t = useWords();
  const clients = useClientsWithRivals();
  if (!clients?.length) return null;
  return (
    <Notice kind="caution" text={t.sync.rivalsToSettle}>
      {clients.map(({ id, name }) => (
        <MenuRow key={id} title={name} onPress={() => router.push(`/client/${id}`)} />
      ))}
    </Notice>
  );
}

export function CopiesNotice() {
  const t = useWords();
  const { desk } = useTheme();
  const copies = useConflictCopies();
  if (!copies?.length) return null;
  return (
    <Notice kind="caution" text={t.sync.copiesToSettle}>
      {copies.map(({ id, clientName, topic, at }) => (
        <MenuRow
          key={id}
          title={clientName}
          detail={dotted(localDate(at), !desk && topic)}
          onPress={() => router.push(`/session/${id}`)}
        />
      ))}
    </Notice>
  );
}
