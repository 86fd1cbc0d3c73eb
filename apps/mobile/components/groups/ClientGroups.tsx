import type { Client } from '@saju/records';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { useGroupsOf } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';
import { GroupRows } from './GroupRows';
import { MemberDrawer } from './MemberDrawer';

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
            <MemberDrawer client={client} taken={groups.map(({ id }) => id)} onClose={() => setJoining(false)} />
          )}
        </>
      )}
    </Loaded>
  );
}
