import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Flex';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress: () => void;
  danger?: boolean;
  /** Given, the row is one of a set of choices, ticked when chosen. */
  selected?: boolean;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function MenuRow({ title, detail, icon, onPress, danger, selected, trailing }: Props) {
  const styles = useStyles();
  // Large words need a narrow screen's whole width.
  const { large, narrow } = useTheme();
  const choice = selected !== undefined;
  return (
    <Touchable role={choice ? 'radio' : 'button'} aria-checked={selected} onPress={onPress} style={styles.row}>
      {icon && !(large && narrow) && (
        <View style={[styles.tile, danger && styles.danger]}>
          <Icon name={icon} tone={danger ? 'danger' : 'accent'} />
        </View>
      )}
      <Column fill gap="none">
        <Text variant="strong" tone={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing ??
        (choice ? (
          selected && <Icon name="checkmark" tone="accent" />
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        ))}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  danger: { backgroundColor: colors.dangerTint },
}));
