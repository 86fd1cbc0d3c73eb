import { router } from 'expo-router';
import { Chip } from '@/components/ui/Chip';
import { FREE_CLIENTS } from '@/lib/platform/billing';
import { useIsPro } from '@/store/account/plan';
import { useWords } from '@/store/preferences';
import { useClientCount } from '@/store/clients/client-lists';

export function ClientCounter() {
  const t = useWords();
  const pro = useIsPro();
  const count = useClientCount().data;
  if (count === undefined) return null;
  return pro ? (
    <Chip label={t.clients.count(count)} />
  ) : (
    <Chip label={`${count} / ${FREE_CLIENTS}`} onPress={() => router.push('/paywall')} />
  );
}
