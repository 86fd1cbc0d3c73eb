import { type Ref, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { STEPPED } from '@/lib/platform/keys';
import { useWords } from '@/store/preferences';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  /** Changes when `query` is not what was typed. */
  revision?: number;
  ref?: Ref<{ focus: () => void }>;
}

export function SearchField({ label, placeholder, query, onChange, autoFocus, revision, ref }: Props) {
  const t = useWords();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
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
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" />}
      trailing={query ? <IconButton bare icon="close-circle" label={t.common.clear} onPress={clear} /> : null}
    />
  );
}
