import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { withTags } from '@/lib/forms/client-form';
import { useWords } from '@/store/preferences';
import type { ClientForm } from './use-client-form';

export function TagFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const { tags, nextTag } = form.values;
  const add = () => {
    form.set({ tags: withTags(tags, nextTag) });
    form.replace('nextTag', '');
  };
  return (
    <>
      <TextField
        label={t.form.tags}
        placeholder={t.form.tagsExample}
        {...form.textField('nextTag')}
        onSubmitEditing={add}
        trailing={nextTag ? <IconButton bare icon="add-circle" label={t.form.addTag} onPress={add} /> : null}
      />
      {tags.length > 0 && (
        <Row wrap>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              removes
              onPress={() => form.set({ tags: tags.filter((other) => other !== tag) })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
