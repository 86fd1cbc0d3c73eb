import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { peopleOf, type Person } from '@/lib/compare/people';
import { handOn, takeAdded } from '@/store/groups/added';
import { useWords } from '@/store/preferences';
import { useClients } from '@/store/clients/clients';
import { AlignedCharts } from './AlignedCharts';

interface Props {
  title: string;
  /** Shown until two clients are chosen. */
  prompt: string;
  most: number;
  /** What follows the charts of the first two. */
  children?: (one: Person, other: Person) => ReactNode;
}

/** A few chosen clients with their pillars in columns. The address names the first as `client`, and the rest as `other`. */
export function CompareScreen({ title, prompt, most, children }: Props) {
  const t = useWords();
  const given = useLocalSearchParams<{ client?: string; other?: string }>();
  const ids = [given.client, given.other].flatMap((list) => (list ? list.split(',') : []));
  const setIds = ([client = '', ...others]: string[]) => router.setParams({ client, other: others.join() });
  const [choosing, setChoosing] = useState(false);
  const chosen = useClients(ids);
  const people = peopleOf(t, chosen.data ?? []).slice(0, most);
  const [one, other] = people;
  const full = people.length >= most;
  useFocusEffect(() => {
    const added = takeAdded();
    if (added.length > 0) setIds([...new Set([...ids, ...added])]);
  });
  function addChart(query: string) {
    handOn(query);
    setChoosing(false);
    router.push('/client/new?picking=1');
  }
  return (
    <Screen
      footer={!full && <Button icon="person-add-outline" label={t.clients.choose} onPress={() => setChoosing(true)} />}
    >
      <Header title={title} />
      <Scroll>
        <Loaded from={chosen}>
          {() => one && <AlignedCharts people={people} onRemove={(id) => setIds(ids.filter((each) => each !== id))} />}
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
            footer={(query) => (
              <Button kind="secondary" icon="add" label={t.groups.newChart} onPress={() => addChart(query)} />
            )}
          />
        </Drawer>
      )}
    </Screen>
  );
}
