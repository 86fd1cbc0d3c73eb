// The chart form's values, in react-hook-form, and the ways in which they change.
import { maskResidentNumbers, type MessagePerson, readMessage } from '@saju/intake/typed';
import { createFormControl } from 'react-hook-form';
import { changedEntry } from '@/lib/forms/birth-switches';
import type { ClientEntry, ReadEntry, TextName } from '@/lib/forms/client-form';
import { messageEntry } from '@/lib/forms/client-form-message';
import type { Words } from '@/lib/i18n';

export interface FormValues {
  /** One, unless a message names several. */
  people: ClientEntry[];
  /** Whose fields are on the screen. */
  at: number;
  /** The ids of those who are not ticked. */
  leftOut: string[];
  /** As pasted, but with resident numbers masked, and what it says of each of `people`. */
  message: { text: string; said: MessagePerson[] } | null;
  keepMessage: boolean;
}

export function createChartForm(start: ClientEntry) {
  const { formControl } = createFormControl<FormValues, unknown, ReadEntry[]>({
    defaultValues: { people: [start], at: 0, leftOut: [], message: null, keepMessage: true },
  });
  const { getValues, setValues } = formControl;

  /** Changes the person on the screen. */
  function change(changes: Partial<ClientEntry>) {
    const { people, at } = getValues();
    setValues({ people: people.map((entry, index) => (index === at ? changedEntry(entry, changes) : entry)) });
  }

  return {
    formControl,
    start,
    change,
    type: (name: TextName, text: string) => change({ [name]: text, ...(name === 'time' && { timeUnknown: false }) }),

    /** Fills the form from a message. If it cannot, it changes nothing and says why. */
    paste(t: Words, text: string, today: string, blank: () => ClientEntry): 'tooLong' | 'noBirth' | undefined {
      const { people: said, problem } = readMessage(text, { today });
      if (said.length === 0) return problem ?? 'noBirth';
      const { people, message } = getValues();
      // What was typed of a person still holds for a first message that names nobody else.
      const { name, gender, phone, tags, nextTag, school } = people[0]!;
      const isTheirs = !message && said.length === 1 && (!name || (said[0]?.name ?? name) === name);
      const typed = isTheirs && { name, gender, phone, tags, nextTag, school };
      setValues({
        people: said.map((person) => messageEntry(t, person, { ...blank(), ...typed })),
        at: 0,
        leftOut: [],
        message: { text: maskResidentNumbers(text), said },
      });
      return undefined;
    },
  };
}
