import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { problemText } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface Reading<Data> {
  data: Data | null | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export function Missing() {
  const t = useWords();
  return (
    <EmptyState icon="help-circle-outline" title={t.common.missing} detail={t.common.missingDetail}>
      <Button kind="secondary" label={t.common.toClients} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

/** What stands in for data that is not there: still loading, unreadable, or deleted. */
export function Pending({ of: { data, error, refetch } }: { of: Reading<unknown> }) {
  const t = useWords();
  if (!error) return data === null ? <Missing /> : <Skeleton />;
  return (
    <EmptyState icon="warning-outline" title={t.storage.cannotRead} detail={problemText(t, error)}>
      <Button kind="secondary" label={t.common.retry} onPress={() => void refetch()} />
    </EmptyState>
  );
}

export function Loaded<Data>({ from, children }: { from: Reading<Data>; children: (data: Data) => ReactNode }) {
  return from.data == null ? <Pending of={from} /> : children(from.data);
}

/** For a screen that is about one record. */
export function LoadedScreen<Data>({
  from,
  children,
}: {
  from: Reading<Data>;
  children: (data: Data) => ReactElement;
}) {
  if (from.data != null) return children(from.data);
  return (
    <Screen>
      <Header />
      <Pending of={from} />
    </Screen>
  );
}
