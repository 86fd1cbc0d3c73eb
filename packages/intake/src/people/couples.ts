// People who share a row make a group.
import { type MemberRelation, TEXT_LIMITS } from '@saju/records';
import { dayKey } from './same-person';
import type { ReadClient, ReadGroup } from './types';

const RELATIONS: [MemberRelation, RegExp][] = [
  ['spouse', /^(배우자|남편|아내|부인|처|신랑|신부|spouse|husband|wife|groom|bride)/],
  ['child', /^(자녀|아이|아기|child)/],
  ['parent', /^(아버지|어머니|부|모)$/],
];

/** `label` is what the headers call the person. A row repeated for each visit makes one group. */
export function groupsOf(rows: Iterable<{ client: ReadClient; label: string }[]>): ReadGroup[] {
  const groups = new Map<string, ReadGroup>();
  for (const people of rows) {
    const clients = [...new Set(people.map(({ client }) => client))];
    if (clients.length < 2) continue;
    const key = clients.map(dayKey).sort().join('|');
    const members = clients.map((client, index) => {
      const label = people.find((each) => each.client === client)?.label ?? '';
      const relation = RELATIONS.find(([, labels]) => labels.test(label))?.[0] ?? 'other';
      return { client, relation: index === 0 ? ('self' as const) : relation };
    });
    const name = [...clients.map((client) => client.name).join(' · ')].slice(0, TEXT_LIMITS.groupName).join('');
    if (!groups.has(key)) groups.set(key, { key, name: name.trim(), members });
  }
  return [...groups.values()];
}
