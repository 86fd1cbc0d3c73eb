import { useEffect, useRef, useState } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';
import { useCaret } from '@/components/ui/use-caret';
import { monthAt } from '@/lib/chart/reading-text';
import { type Insertion, insertionAt, withInsertion, withoutInsertion } from '@/lib/phrases/insertion';
import type { SessionEditing } from '@/store/sessions/session-editor';
import type { SessionYear } from '@/store/sessions/session-year';

type Written = 'note' | 'clientText';

/** A session's two texts: which has the caret, the month that the caret is in, and inserting there. */
export function useWriting({ form, takeBack }: SessionEditing, year: SessionYear, noteHasFocus: boolean) {
  const { getValues, setValue } = form;
  // The caret that a new session opens with is not the practitioner's choice, until she taps or types there.
  const target = useRef<Written>('clientText');
  const lastFocused = useRef<Written | undefined>(noteHasFocus ? 'note' : undefined);
  const shownMonth = useRef<string>(undefined);
  const carets = { note: useCaret(), clientText: useCaret() };
  const [last, setLast] = useState<Insertion & { name: Written }>();

  function selected(name: Written) {
    const text = getValues(name);
    return { name, text, ...carets[name].selectionIn(text) };
  }

  function showMonthAt(text: string, caret: number) {
    const month = monthAt(text, caret);
    const key = month && `${month.monthIndex} ${month.pillar.stem}`;
    if (key !== shownMonth.current) year.show(month);
    shownMonth.current = key;
  }

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name !== 'note' && name !== 'clientText') return;
          target.current = name;
          if (last?.name === name && withoutInsertion(values[name], last) === undefined) setLast(undefined);
        },
      }),
    [form, last],
  );

  function rewrite(name: Written, text: string, caret: number) {
    setValue(name, text);
    carets[name].restartAt(caret);
    showMonthAt(text, caret);
  }

  return {
    fieldProps(name: Written) {
      const claim = () => void (target.current = name);
      function onFocus() {
        if (lastFocused.current !== name) claim();
        lastFocused.current = name;
      }
      const { field } = carets[name];
      function onSelectionChange(event: TextInputSelectionChangeEvent) {
        field.onSelectionChange?.(event);
        if (name === target.current) showMonthAt(getValues(name), event.nativeEvent.selection.end);
      }
      const autoFocus = noteHasFocus && name === 'note';
      return { ...field, autoFocus, onSelectionChange, onFocus, onPressIn: claim, onPointerDown: claim };
    },
    selection: () => selected(target.current),
    insert(piece: string) {
      const { name, text, end } = selected(target.current);
      const insertion = insertionAt(text, end, piece);
      // Months are those of one year, which the session must then keep.
      if (monthAt(withInsertion(text, insertion), insertion.caret)) year.adopt(year.year);
      rewrite(name, withInsertion(text, insertion), insertion.caret);
      setLast({ ...insertion, name });
    },
    canUndo: last !== undefined,
    undo() {
      const text = last && withoutInsertion(getValues(last.name), last);
      if (last && text !== undefined) takeBack(() => rewrite(last.name, text, last.at));
      setLast(undefined);
    },
  };
}

export type Writing = ReturnType<typeof useWriting>;
