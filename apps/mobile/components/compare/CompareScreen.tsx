import type { Client } from '@saju/records';
import { type ReactNode, useState } from 'react';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { useWords } from '@/store/preferences';
import { useClients } from '@/store/clients';
import { AlignedCharts } from './AlignedCharts';

interface Props {
  title: string;
  /** Shown until two clients are chosen. */
  prompt: string;
  most: number;
  first?: string;
  /** What follows the charts of the first two. */
  children?: (one: Client, other: Client) => ReactNode;
}

/** A few chosen clients with their pillars in columns. */
export function CompareScreen({ title, prompt, most, first, children }: Props) {
  const t = useWords();
  const [ids, setIds] = useState(first ? [first] : []);
  const [choosing, setChoosing] = useState(false);
  const chosen = useClients(ids);
  const [one, other] = chosen.data ?? [];
  const full = (chosen.data?.length ?? 0) >= most;
  return (
    <Screen
      footer={!full && <Button icon="person-add-outline" label={t.clients.choose} onPress={() => setChoosing(true)} />}
    >
      <Header title={title} />
      <Scroll>
        <Loaded from={chosen}>
          {(clients) =>
            one && <AlignedCharts clients={clients} onRemove={(id) => setIds(ids.filter((each) => each !== id))} />
          }
        </Loaded>
        {one && other ? children?.(one, other) : <EmptyState icon="git-compare-outline" title={prompt} />}
      </Scroll>
      {choosing && (
        <Drawer tall title={t.clients.choose} onClose={() => setChoosing(false)}>
          <ClientPicker
            taken={ids}
            onPick={({ id }) => {
              setIds([...ids, id]);
              setChoosing(false);
            }}
          />
        </Drawer>
      )}
    </Screen>
  );
}
