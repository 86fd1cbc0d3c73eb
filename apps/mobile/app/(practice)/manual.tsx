import { router, useLocalSearchParams } from 'expo-router';
import { ManualSection } from '@/components/manual/ManualSection';
import { ListCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { MANUAL } from '@/lib/manual/pages.generated';
import { useWords } from '@/store/preferences';

/** The manual's contents, or the section that the address names. */
export default function ManualScreen() {
  const t = useWords();
  const sections = MANUAL[t.language];
  const chosen = sections[Number(useLocalSearchParams<{ section?: string }>().section)];
  return (
    <Screen>
      <Header title={chosen?.title ?? t.account.manual} />
      {chosen ? (
        <ManualSection {...chosen} />
      ) : (
        <Scroll>
          <ListCard>
            {sections.map(({ title }, section) => (
              <MenuRow
                key={title}
                icon="document-text-outline"
                title={title}
                onPress={() => router.push({ pathname: '/manual', params: { section } })}
              />
            ))}
          </ListCard>
        </Scroll>
      )}
    </Screen>
  );
}
