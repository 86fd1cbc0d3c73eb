import { type ReactNode, type Ref, useRef, useState } from 'react';
import { type TextInput, type TextInputProps, View } from 'react-native';
import type { Range } from '@/lib/search/highlight';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { MatchedInput } from './MatchedInput';
import { OwnedInput, type OwnedInputProps } from './OwnedInput';
import { useRevealer } from './Scroll';
import { fontOf, themedStyles, useTheme } from './theme';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength' | 'style'> {
  /** What has been typed so far. */
  text: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes it a text area of this height, which scrolls inside itself. */
  height?: number;
  /** A text area opens scrolled to this, and highlights it until it is tapped. */
  match?: Range;
  /** A new value starts the input afresh from `text`. */
  revision?: number | string;
  ref?: Ref<TextInput>;
}

/**
 * The input owns its text: writing a value back, or a `maxLength`, breaks Hangul composition on iOS.
 * To replace the text, change `revision`.
 */
export function TextField({
  label,
  hideLabel,
  error,
  hint,
  aside,
  leading,
  trailing,
  height,
  match,
  revision,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const t = useWords();
  const box = useFieldStyles();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { show, follow } = useRevealer();
  const field = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  const inputProps: OwnedInputProps = {
    'aria-label': label,
    allowFontScaling: false,
    autoComplete: 'off',
    keyboardAppearance: scheme,
    inputAccessoryViewButtonLabel: input.returnKeyType === 'next' ? t.common.next : t.common.done,
    multiline: height !== undefined,
    placeholderTextColor: colors.muted,
    onFocus(event) {
      setFocused(true);
      follow(field.current);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      follow(null);
      onBlur?.(event);
    },
    ...input,
  };
  return (
    <Field ref={field} onLayout={() => focused && show(field.current)} {...{ label, hideLabel, error, hint, aside }}>
      <View style={[box.box, focused && box.focused, !!error && box.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        {match && height ? (
          <MatchedInput key={revision} {...{ match, height }} {...inputProps} style={[styles.input, styles.area]} />
        ) : (
          <OwnedInput
            key={revision}
            {...inputProps}
            style={[
              styles.fill,
              styles.input,
              height === undefined ? styles.line : [styles.area, { height }],
              !!trailing && styles.short,
            ]}
          />
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, scale }) => ({
  fill: { flex: 1, minWidth: 0 },
  input: {
    paddingHorizontal: space.lg,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A line height on a single-line input pushes its text off centre on iOS.
  line: { ...fontOf('input', scale), lineHeight: undefined, minHeight: 53, paddingVertical: space.sm },
  area: { ...fontOf('prose', scale), paddingTop: space.md, paddingBottom: space.md, textAlignVertical: 'top' },
  short: { paddingRight: 0 },
  leading: { paddingLeft: space.lg, marginRight: -space.sm },
  trailing: { paddingRight: space.xs },
}));
