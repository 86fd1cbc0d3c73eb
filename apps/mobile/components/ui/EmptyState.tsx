import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, radius, space } from '@/lib/tokens';
import { Gradient } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Flex';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props) {
  return (
    <Column style={styles.state}>
      <Gradient style={styles.badge}>
        <Icon name={icon} size={32} tone="accent" />
      </Gradient>
      <Text variant="heading" center>
        {title}
      </Text>
      {detail ? (
        <Text tone="secondary" center>
          {detail}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingVertical: space.max,
    paddingHorizontal: space.gutter,
  },
  badge: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
