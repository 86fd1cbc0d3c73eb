import { useLocalSearchParams } from 'expo-router';
import { SheetPreview } from '@/components/sheet/SheetPreview';
import { Header } from '@/components/ui/Header';
import { LoadedScreen } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Gutter, Screen } from '@/components/ui/Screen';
import { chartOf } from '@/lib/chart/chart-of';
import { useClient } from '@/store/clients/clients';
import { useWords } from '@/store/preferences';

export default function SheetScreen() {
  const t = useWords();
  const { id, session } = useLocalSearchParams<{ id: string; session?: string }>();
  return (
    <LoadedScreen from={useClient(id)}>
      {(client) => {
        const chart = chartOf(client);
        return chart ? (
          <SheetPreview key={`${id} ${session}`} client={client} chart={chart} firstSession={session} />
        ) : (
          <Screen>
            <Header title={t.sheet.previews.pdf} />
            <Gutter>
              <Notice kind="caution" text={t.sheet.needsUpdate} />
            </Gutter>
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
