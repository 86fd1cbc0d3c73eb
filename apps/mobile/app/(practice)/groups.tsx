import { router } from 'expo-router';
import { useState } from 'react';
import { GroupNameForm } from '@/components/groups/GroupNameForm';
import { GroupRows } from '@/components/groups/GroupRows';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { useWords } from '@/store/preferences';
import { useGroups } from '@/store/groups';

export default function GroupsScreen() {
  const t = useWords();
  const groups = useGroups();
  const [naming, setNaming] = useState(false);
  return (
    <Screen footer={<Button icon="add" label={t.groups.add} onPress={() => setNaming(true)} />}>
      <Header title={t.groups.title} />
      <Scroll>
        <Loaded from={groups}>{(all) => <GroupRows groups={all} />}</Loaded>
      </Scroll>
      {naming && (
        <Drawer title={t.groups.add} onClose={() => setNaming(false)}>
          <GroupNameForm
            onSaved={(id) => {
              setNaming(false);
              router.push(`/group/${id}`);
            }}
          />
        </Drawer>
      )}
    </Screen>
  );
}
