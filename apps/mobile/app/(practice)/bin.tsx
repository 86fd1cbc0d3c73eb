import { BinList } from '@/components/bin/BinList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useWords } from '@/store/preferences';

export default function BinScreen() {
  return (
    <Screen>
      <Header title={useWords().bin.title} />
      <BinList />
    </Screen>
  );
}
