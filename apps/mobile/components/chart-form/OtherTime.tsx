import { Text } from '@/components/ui/Text';
import { otherTime } from '@/lib/forms/client-form-message';
import type { Person } from '@/store/chart-form/client-form';
import { useClient } from '@/store/clients/clients';
import { useWords } from '@/store/preferences';

/** Shown where a message gives a client who is here another birth time. */
export function OtherTime({ person: { said, sameId = '' } }: { person: Person }) {
  const t = useWords();
  const stored = useClient(sameId).data;
  const text = said && stored && otherTime(t, said, stored);
  if (!text) return null;
  return (
    <Text variant="detail" tone="caution">
      {text}
    </Text>
  );
}
