import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Flex';
import { TextField } from '@/components/ui/TextField';
import { allTags } from '@/lib/forms/client-form';
import { type ClientForm, useFormPart } from '@/store/chart-form/client-form-state';
import { useWords } from '@/store/preferences';
import { useTextField } from './use-text-field';

export function TagFields({ form }: { form: ClientForm }) {
  const t = useWords();
  const { tags, typing } = useFormPart(form, ({ values }) => ({ tags: values.tags, typing: values.nextTag !== '' }));
  const field = useTextField(form, 'nextTag');
  // Text past the limit stays in the field, beside its error, so the chips are as few as the limit allows.
  const add = () => {
    const { values, problems } = form.store.getState();
    if (!problems.nextTag) form.set({ tags: allTags(values), nextTag: '' });
  };
  return (
    <>
      <TextField
        label={t.form.tags}
        placeholder={t.form.tagsExample}
        {...field}
        onSubmitEditing={add}
        trailing={
          typing ? (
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
              onPress={() => form.set({ tags: tags.filter((other) => other !== tag) })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
