import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/lib/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { themedStyles } from './theme';
import { useAnnounce } from './use-announce';

const LOOKS = {
  info: { icon: 'information-circle-outline', tone: 'accent' },
  caution: { icon: 'alert-circle-outline', tone: 'caution' },
  error: { icon: 'warning-outline', tone: 'danger' },
} as const;

interface Props {
  text: string;
  kind?: keyof typeof LOOKS;
  children?: ReactNode;
}

export function Notice({ text, kind = 'info', children }: Props) {
  const styles = useStyles();
  useAnnounce(kind === 'error' ? text : undefined);
  const { icon, tone } = LOOKS[kind];
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={[styles.notice, styles[kind]]}>
      <Row>
        <Icon name={icon} tone={tone} size={18} />
        <Text variant="label" tone={tone} style={styles.text}>
          {text}
        </Text>
      </Row>
      {children ? <Column gap="sm">{children}</Column> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.field },
  // Lets a word as long as an email address break.
  text: { minWidth: 0 },
  info: { backgroundColor: colors.tint },
  caution: { backgroundColor: colors.cautionTint },
  error: { backgroundColor: colors.dangerTint },
}));
