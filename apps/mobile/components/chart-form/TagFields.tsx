import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/TextField';
import { allTags } from '@/lib/forms/client-form';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { useTextField } from './use-text-field';

export function TagFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const { change } = form;
  const { tags, nextTag } = form.person.values;
  const isTooLong = Boolean(form.person.problems.nextTag);
  const field = useTextField(form, 'nextTag');
  // Text past the limit stays in the field, beside its error, so the chips are as few as the limit allows.
  const add = () => {
    if (!isTooLong) change({ tags: allTags({ tags, nextTag }), nextTag: '' });
  };
  return (
    <>
      <TextField
        label={t.form.tags}
        placeholder={t.form.tagsExample}
        {...field}
        onSubmitEditing={add}
        trailing={
          nextTag ? (
            <IconButton bare icon="add-circle" label={t.form.addTag} disabled={!!field.error} onPress={add} />
          ) : null
        }
      />
      {tags.length > 0 && (
        <Row wrap>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              removes
              onPress={() => change({ tags: tags.filter((other) => other !== tag) })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
