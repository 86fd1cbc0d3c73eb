import { useState } from 'react';
import { useController } from 'react-hook-form';
import { localDate } from '@/lib/format';
import type { TextName } from '@/lib/forms/client-form';
import { isMessage } from '@/lib/forms/client-form-message';
import { useWholePaste } from '@/lib/platform/whole-paste';
import type { ClientForm } from '@/store/chart-form/client-form';
import { usePasteMessage } from './PasteButton';

/** More than this arrives at once only by a paste. The shortest date has six digits. */
const LONGEST_KEY = 5;

/** The props of one of the form's text fields. With a `next` field, the return key moves on to it. */
export function useTextField(form: ClientForm, name: TextName, next?: TextName) {
  // Named one by one, so that a field's props stay the same while another is typed in.
  const { edited, type, focus, person } = form;
  const { values, birth, problems, doubts = {} } = person;
  const { field, fieldState } = useController({
    control: form.formControl.control,
    name: `people.${form.values.at}.${name}`,
  });
  const text = values[name];
  // The input owns its text. When anything but its own keys changes that, it starts afresh with a new revision.
  const [held, hold] = useState({ text, revision: 0 });
  if (held.text !== text) hold({ text, revision: held.revision + 1 });

  const paste = usePasteMessage(form);
  const wholePaste = useWholePaste();
  function onChangeText(typed: string) {
    hold({ text: typed, revision: held.revision });
    const mayBeMessage = !edited && Math.abs(typed.length - text.length) > LONGEST_KEY;
    if (mayBeMessage && isMessage(name, wholePaste(typed), localDate(Date.now()))) paste(wholePaste(typed));
    else type(name, typed);
  }

  // Half-typed text is no error yet; one shows once the field is left, or the text can only be wrong.
  const settled = name === 'date' ? birth.dateTypedInFull : name !== 'time' && name !== 'longitude';
  const showsError = form.submitted || name in doubts || (text && (settled || fieldState.isTouched));
  const error = showsError ? problems[name] : undefined;
  return {
    text,
    revision: held.revision,
    error,
    ref: field.ref,
    onChangeText,
    onBlur: field.onBlur,
    returnKeyType: next ? ('next' as const) : ('done' as const),
    ...(next && { submitBehavior: 'submit' as const, onSubmitEditing: () => focus(next) }),
  };
}
