import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/lib/tokens';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  /** The result that the rows above add up to. */
  total?: boolean;
  children?: ReactNode;
}

/** A label on the left and its value on the right, or under it where they do not fit one line. */
export function ValueRow({ title, detail, value, total, children }: Props) {
  return (
    <Row spread wrap style={styles.row}>
      <Column gap="none" style={styles.label}>
        <Text variant="strong" tone={total ? 'accent' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant={total ? 'headline' : 'strong'} tone={total ? 'accent' : 'text'}>
          {value}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, minHeight: 44, columnGap: space.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', minWidth: 'auto' },
});
