import { TEXT_LIMITS } from '@saju/records';
import { NameForm } from '@/components/ui/NameForm';
import { useWords } from '@/store/preferences';

export function GroupNameForm(props: { name?: string; action?: string; onSave: (name: string) => Promise<unknown> }) {
  const t = useWords();
  return <NameForm label={t.groups.name} limit={TEXT_LIMITS.groupName} {...props} />;
}
