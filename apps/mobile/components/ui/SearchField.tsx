import { type Ref, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { placeCaret, selectionOf } from '@/lib/platform/caret';
import { STEPPED } from '@/lib/platform/keys';
import { useWords } from '@/store/preferences';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export interface SearchInput {
  focusAt(caret: number): void;
  /** Undefined without the focus. */
  caret(): number | undefined;
}

interface Props {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  /** Changes when `query` is not what was typed. */
  revision?: number;
  ref?: Ref<SearchInput>;
}

export function SearchField({ label, placeholder, query, onChange, autoFocus, revision, ref }: Props) {
  const t = useWords();
  const input = useRef<TextInput>(null);
  const reported = useRef({ start: 0, end: 0 });
  useImperativeHandle(ref, () => ({
    focusAt: (caret) => input.current && placeCaret(input.current, caret),
    caret: () => (input.current?.isFocused() ? selectionOf(input.current, reported.current).end : undefined),
  }));
  const clear = () => {
    input.current?.clear();
    input.current?.focus();
    onChange('');
  };
  return (
    <TextField
      ref={input}
      {...STEPPED}
      label={label}
      hideLabel
      placeholder={placeholder}
      text={query}
      revision={revision}
      onChangeText={onChange}
      onSelectionChange={({ nativeEvent }) => (reported.current = nativeEvent.selection)}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" />}
      trailing={query ? <IconButton bare icon="close-circle" label={t.common.clear} onPress={clear} /> : null}
    />
  );
}
