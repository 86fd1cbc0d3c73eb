import { router } from 'expo-router';
import { useState } from 'react';
import { GroupRows } from '@/components/groups/GroupRows';
import { MemberDrawer } from '@/components/groups/MemberDrawer';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useWords } from '@/store/preferences';
import { useGroups } from '@/store/groups/groups';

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
      {naming && <MemberDrawer onClose={() => setNaming(false)} onJoined={(id) => router.push(`/group/${id}`)} />}
    </Screen>
  );
}
