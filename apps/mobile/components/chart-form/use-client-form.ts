import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { clientFormSchema, type ClientFormValues, readClientForm } from '@/lib/forms/client-form';
import { useNow } from '@/store/clock';
import { useWords } from '@/store/preferences';

type TextName = 'name' | 'date' | 'time' | 'longitude' | 'nextTag' | 'phone';

/** The chart form's state, read afresh at each keystroke. */
export function useClientForm(defaultValues: ClientFormValues) {
  const t = useWords();
  const now = useNow();
  const form = useForm({ defaultValues, resolver: zodResolver(clientFormSchema(t)), reValidateMode: 'onSubmit' });
  const values = useWatch({ control: form.control }) as ClientFormValues;
  const reading = readClientForm(t, values, now);
  const inputs = useRef<Partial<Record<TextName, TextInput | null>>>({});
  const [revisions, setRevisions] = useState<Partial<Record<TextName, number>>>({});
  const [left, setLeft] = useState<TextName[]>([]);
  const { isSubmitted, isDirty } = useFormState({ control: form.control });

  const set = (changes: Partial<ClientFormValues>) => {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof ClientFormValues, value, { shouldDirty: true });
  };
  const focus = (name: TextName) => inputs.current[name]?.focus();

  /** Half-typed text is no error yet; one shows once the field is left, or the text can only be wrong. */
  const errorOf = (name: TextName) => {
    const settled = name === 'date' ? reading.dateTypedInFull : name !== 'time' && name !== 'longitude';
    return isSubmitted || (values[name] && (settled || left.includes(name))) ? reading.problems[name] : undefined;
  };

  return {
    ...reading,
    values,
    isSubmitted,
    isDirty,
    set,
    focus,
    handleSubmit: form.handleSubmit,
    /** Puts text in a field from outside it, as a picker does. */
    replace(name: TextName, text: string) {
      set({ [name]: text });
      setRevisions((all) => ({ ...all, [name]: (all[name] ?? 0) + 1 }));
    },
    textField: (name: TextName, next?: TextName) => ({
      ref: (input: TextInput | null) => void (inputs.current[name] = input),
      text: values[name],
      revision: revisions[name],
      error: errorOf(name),
      onChangeText: (text: string) => set({ [name]: text }),
      onBlur: () => setLeft((names) => [...names, name]),
      returnKeyType: next ? ('next' as const) : ('done' as const),
      ...(next && { submitBehavior: 'submit' as const, onSubmitEditing: () => focus(next) }),
    }),
  };
}

export type ClientForm = ReturnType<typeof useClientForm>;
