import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { placeCaret, selectionOf } from '@/lib/platform/caret';
import type { Range } from '@/lib/search/highlight';
import type { TextFieldProps } from './TextField';

const AT_END = { start: Infinity, end: Infinity };

/**
 * The caret of a text area, which gets `field`. Text is never written into a live input: after `restartAt`, a new one
 * begins with the changed text, so a syllable that was being composed stays as it stood.
 */
export function useCaret() {
  const ref = useRef<TextInput>(null);
  const reported = useRef<Range>(undefined);
  const [restart, setRestart] = useState({ revision: 0, at: 0 });
  useEffect(() => {
    if (restart.revision > 0 && ref.current) placeCaret(ref.current, restart.at);
  }, [restart]);
  const field: Pick<TextFieldProps, 'ref' | 'revision' | 'onSelectionChange'> = {
    ref,
    revision: restart.revision,
    onSelectionChange({ nativeEvent }) {
      reported.current = nativeEvent.selection;
    },
  };
  return {
    field,
    /** At the end of a text that has not had the caret. */
    selectionIn(text: string): Range {
      const { start, end } = reported.current ? selectionOf(ref.current, reported.current) : AT_END;
      return { start: Math.min(start, text.length), end: Math.min(end, text.length) };
    },
    restartAt(at: number) {
      reported.current = { start: at, end: at };
      setRestart(({ revision }) => ({ revision: revision + 1, at }));
    },
  };
}
