import { TEXT_LIMITS } from '@saju/records';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { NameForm } from '@/components/ui/NameForm';
import { type GroupRow, saveGroup } from '@/db/groups';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';

/** Names a new group, or renames the one given. */
export function GroupNameForm({
  group,
  onSaved,
}: {
  group?: Pick<GroupRow, 'id' | 'name'>;
  onSaved: (id: string) => void;
}) {
  const t = useWords();
  const db = useDb();
  const [id] = useState(() => group?.id ?? randomUUID());
  return (
    <NameForm
      label={t.groups.name}
      name={group?.name}
      limit={TEXT_LIMITS.groupName}
      onSave={(name) => saveGroup(db, { id, name }).then(() => onSaved(id))}
    />
  );
}
