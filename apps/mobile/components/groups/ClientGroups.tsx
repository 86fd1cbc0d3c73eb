import type { Client } from '@saju/records';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { useWords } from '@/store/preferences';
import { useGroups, useGroupsOf } from '@/store/groups';
import { GroupNameForm } from './GroupNameForm';
import { GroupRows } from './GroupRows';
import { RelationForm } from './RelationForm';

/** Choose a group or name a new one, then choose the relation. */
function JoinDrawer({ client, joined, onClose }: { client: Client; joined: string[]; onClose: () => void }) {
  const t = useWords();
  const others = useGroups().data?.filter(({ id }) => !joined.includes(id)) ?? [];
  const [naming, setNaming] = useState(false);
  const [groupId, setGroupId] = useState<string>();
  return (
    <Drawer title={groupId ? t.groups.relationOf(client.name) : t.groups.addTo} onClose={onClose}>
      {groupId ? (
        <RelationForm groupId={groupId} clientId={client.id} onDone={onClose} />
      ) : naming ? (
        <GroupNameForm onSaved={setGroupId} />
      ) : (
        <Scroll>
          {others.length > 0 && <GroupRows groups={others} onPick={setGroupId} />}
          <Button kind="secondary" icon="add" label={t.groups.add} onPress={() => setNaming(true)} />
        </Scroll>
      )}
    </Drawer>
  );
}

/** The Groups section of a client. */
export function ClientGroups({ client }: { client: Client }) {
  const t = useWords();
  const [joining, setJoining] = useState(false);
  return (
    <Loaded from={useGroupsOf(client.id)}>
      {(groups) => (
        <>
          <GroupRows groups={groups} />
          <Button kind="secondary" icon="add" label={t.groups.addTo} onPress={() => setJoining(true)} />
          {joining && (
            <JoinDrawer client={client} joined={groups.map(({ id }) => id)} onClose={() => setJoining(false)} />
          )}
        </>
      )}
    </Loaded>
  );
}
