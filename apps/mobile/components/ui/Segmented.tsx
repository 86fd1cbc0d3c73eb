import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** It switches between sections of a screen rather than recording a choice. */
  tabs?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  tabs,
  invalid,
  style,
}: Props<Value>) {
  const styles = useStyles();
  const { desk, narrow } = useTheme();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, invalid && styles.invalid, style]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant={desk && narrow ? 'label' : 'strong'} tone={chosen ? 'text' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, scheme, large, desk }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: large ? 'wrap' : 'nowrap',
    padding: 1,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.danger },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: desk ? space.xs : space.sm,
    borderRadius: radius.field - 2,
  },
  chosen: {
    backgroundColor: scheme === 'dark' ? '#3a3a41' : colors.card,
    boxShadow: '0 1px 4px rgba(15, 26, 74, 0.14)',
  },
}));
