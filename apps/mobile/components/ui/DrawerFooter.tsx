import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from './Notice';
import { space } from '@/lib/tokens';

/** What stays in view under a drawer's scrolling body: its buttons, and why the last tap failed. */
export function DrawerFooter({ problem, children }: { problem?: string; children: ReactNode }) {
  return (
    <View style={styles.footer}>
      {problem && <Notice kind="error" text={problem} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.md },
});
