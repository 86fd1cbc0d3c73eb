import type { TextInput } from 'react-native';
import { type ClientForm, errorOf, type TextName, useFormPart } from '@/store/client-form-state';

/** The props of one of the form's text fields. With a `next` field, the return key moves on to it. */
export function useTextField(form: ClientForm, name: TextName, next?: TextName) {
  const shown = useFormPart(form, (state) => ({
    text: state.values[name],
    revision: state.revisions[name],
    error: errorOf(state, name),
  }));
  return {
    ...shown,
    ref: (input: TextInput | null) => form.attach(name, input),
    onChangeText: (text: string) => form.type(name, text),
    onBlur: () => form.leave(name),
    returnKeyType: next ? ('next' as const) : ('done' as const),
    ...(next && { submitBehavior: 'submit' as const, onSubmitEditing: () => form.focus(next) }),
  };
}
