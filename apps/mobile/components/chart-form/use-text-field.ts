import { useSyncExternalStore } from 'react';
import type { TextInput } from 'react-native';
import { useTheme } from '@/components/ui/theme';
import { type ClientForm, errorOf, type TextName, useFormPart } from '@/store/chart-form/client-form-state';

const unsubscribed = () => () => {};

/** The props of one of the form's text fields. With a `next` field, the return key moves on to it. */
export function useTextField(form: ClientForm, name: TextName, next?: TextName) {
  const shown = useFormPart(form, (state) => ({
    revision: state.revisions[name],
    error: errorOf(state, name),
  }));
  // The input owns its text, and takes it from here only with a new revision or theme. A key need not draw it again.
  useTheme();
  const text = useSyncExternalStore(unsubscribed, () => form.store.getState().values[name]);
  return {
    ...shown,
    text,
    ref: (input: TextInput | null) => form.attach(name, input),
    onChangeText: (typed: string) => form.type(name, typed),
    onBlur: () => form.leave(name),
    returnKeyType: next ? ('next' as const) : ('done' as const),
    ...(next && { submitBehavior: 'submit' as const, onSubmitEditing: () => form.focus(next) }),
  };
}
