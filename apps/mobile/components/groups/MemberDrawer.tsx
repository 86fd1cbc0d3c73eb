import type { MemberRelation } from '@saju/records';
import { useState } from 'react';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Notice } from '@/components/ui/Notice';
import { Gutter } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { useAction } from '@/store/data/action';
import { type GroupToJoin, useGroups, useGroupWrites } from '@/store/groups/groups';
import { useWords } from '@/store/preferences';
import { GroupNameForm } from './GroupNameForm';
import { GroupRows } from './GroupRows';
import { RelationForm } from './RelationForm';

/** `relation` is given for someone who is a member already. */
export type Chosen = { id: string; name: string; relation?: MemberRelation };

interface Props {
  group?: GroupToJoin;
  client?: Chosen;
  /** The relation, if it is chosen already. The client who is picked then joins at once. */
  joinAs?: MemberRelation;
  /** The clients or groups that are not offered. */
  taken?: string[];
  onClose: () => void;
  onJoined?: (groupId: string) => void;
}

/** Asks for whichever of the group and the client is not given, then the relation. Nothing is written before that. */
export function MemberDrawer({ joinAs, taken = [], onClose, onJoined, ...given }: Props) {
  const t = useWords();
  const { newGroup, join } = useGroupWrites();
  const others = useGroups().data?.filter(({ id }) => !taken.includes(id)) ?? [];
  const [group, setGroup] = useState(given.group);
  const [client, setClient] = useState(given.client);
  const [naming, setNaming] = useState(!given.client);
  const done = ({ id }: GroupToJoin) => {
    onClose();
    onJoined?.(id);
  };
  const pick = useAction(async (into: GroupToJoin, { id, name }: Chosen) => {
    if (!joinAs) return setClient({ id, name });
    await join(into, { clientId: id, relation: joinAs });
    done(into);
  });
  if (!group && naming) {
    return (
      <Drawer title={t.groups.add} onClose={onClose}>
        <GroupNameForm action={t.groups.next} onSave={async (name) => setGroup(newGroup(name))} />
      </Drawer>
    );
  }
  if (!group) {
    return (
      <Drawer title={t.groups.addTo} onClose={onClose}>
        <Scroll>
          {others.length > 0 && <GroupRows groups={others} onPick={(id) => setGroup({ id })} />}
          <Button kind="secondary" icon="add" label={t.groups.add} onPress={() => setNaming(true)} />
        </Scroll>
      </Drawer>
    );
  }
  if (!client) {
    return (
      <Drawer tall title={t.clients.choose} onClose={onClose}>
        <ClientPicker taken={taken} onPick={(picked) => pick.run(group, picked)} />
        {pick.problem && (
          <Gutter>
            <Notice kind="error" text={pick.problem} />
          </Gutter>
        )}
      </Drawer>
    );
  }
  return (
    <Drawer title={t.groups.relationOf(client.name)} onClose={onClose}>
      <RelationForm group={group} clientId={client.id} relation={client.relation} onDone={() => done(group)} />
    </Drawer>
  );
}
