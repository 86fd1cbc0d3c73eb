import { WhenLoaded } from '@/components/transfer/WhenLoaded';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useWords } from '@/store/preferences';

export default function ImportRoute() {
  const t = useWords();
  return (
    <WhenLoaded
      meanwhile={(pending) => (
        <Screen>
          <Header title={t.transfer.importTitle} />
          {pending}
        </Screen>
      )}
    >
      {({ ImportScreen }) => <ImportScreen />}
    </WhenLoaded>
  );
}
