import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWords } from '@/store/preferences';

const load = () => import('./with-libraries');

interface Props {
  children: (loaded: Awaited<ReturnType<typeof load>>) => ReactNode;
  meanwhile?: (pending: ReactNode) => ReactNode;
}

/** Loads the spreadsheet libraries on first use. */
export function WhenLoaded({ children, meanwhile = (pending) => pending }: Props) {
  const t = useWords();
  const { data, error, refetch } = useQuery({ queryKey: [[], 'spreadsheet libraries'], queryFn: load });
  if (data) return children(data);
  return meanwhile(
    error ? (
      <EmptyState icon="cloud-offline-outline" title={t.transfer.notLoaded}>
        <Button kind="secondary" label={t.common.retry} onPress={() => void refetch()} />
      </EmptyState>
    ) : (
      <Skeleton />
    ),
  );
}
