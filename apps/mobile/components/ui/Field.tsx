import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/lib/tokens';
import { Icon } from './Icon';
import { Row } from './Flex';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable } from './Touchable';
import { useAnnounce } from './use-announce';

export interface FieldProps {
  label: string;
  /** For a field whose place already says what it is; a screen reader still hears the label. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Stands opposite the label: a counter, say. */
  aside?: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  aside,
  children,
  ...view
}: FieldProps & { children: ReactNode; ref?: Ref<View>; onLayout?: () => void }) {
  const styles = useFieldStyles();
  useAnnounce(error);
  return (
    <View {...view} collapsable={false} style={styles.field}>
      {!hideLabel && (
        <Row spread wrap>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          {aside ? (
            <Text variant="label" tone={error ? 'danger' : 'muted'}>
              {aside}
            </Text>
          ) : null}
        </Row>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface ChoiceProps extends FieldProps {
  value: string;
  onPress: () => void;
  /** Without the chevron, where the value needs the room. */
  plain?: boolean;
}

/** Looks like a text field, and opens a drawer to choose from. */
export function ChoiceField({ value, onPress, plain, ...field }: ChoiceProps) {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${value}`} onPress={onPress} style={[styles.box, styles.choice]}>
        <Text variant="input">{value}</Text>
        {!plain && <Icon name="chevron-down" />}
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  choice: { justifyContent: 'space-between', paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  focused: { borderColor: colors.accent, backgroundColor: colors.page },
  invalid: { borderColor: colors.danger },
}));
