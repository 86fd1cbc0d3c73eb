import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import { IconButton } from './IconButton';
import { Row } from './Flex';
import { Text } from './Text';
import { useShortcut } from './use-shortcut';

/** A screen opened by its address has nothing behind it, and goes back to Clients. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title?: string;
  status?: string;
  /** In place of the title. */
  body?: ReactNode;
  children?: ReactNode;
}

/** The top of a pushed screen: Back, a title, and actions. */
export function Header({ title, status, body, children }: Props) {
  const t = useWords();
  useShortcut('close', goBack);
  return (
    <Row style={styles.bar}>
      <IconButton repeats icon="chevron-back" label={t.common.back} onPress={goBack} />
      {body || (
        <View style={styles.title}>
          {title ? (
            <Text role="heading" variant="heading" center dense numberOfLines={status ? 1 : 2}>
              {title}
            </Text>
          ) : null}
          {status ? (
            <Text variant="micro" tone="muted" center dense>
              {status}
            </Text>
          ) : null}
        </View>
      )}
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

/** The top of a tab. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row spread wrap style={styles.tab}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function SectionTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row spread wrap style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xs },
  title: { flex: 1 },
  section: { rowGap: 0 },
  actions: { minWidth: TOUCH_TARGET, justifyContent: 'flex-end' },
  tab: { paddingHorizontal: space.gutter, paddingTop: space.gutter, paddingBottom: space.sm, minHeight: 72 },
});
