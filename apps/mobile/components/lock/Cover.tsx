import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import type { Words } from '@/lib/i18n';
import { unlock, useLocked } from '@/store/lock/lock';
import { useWords } from '@/store/preferences';

/** Never guarded against a second call: a prompt that does not answer must not leave the button dead. */
export const askToUnlock = (t: Words) =>
  unlock(t).then((answer) => answer === 'noPasscode' && toast(t.lock.noPasscode));

/** What is seen in place of the app, while it is locked or in the switcher. */
export function Cover() {
  const t = useWords();
  const locked = useLocked();
  const { colors } = useTheme();
  // A toast would lie under the cover.
  const [failed, setFailed] = useState(false);
  function ask() {
    setFailed(false);
    askToUnlock(t).catch(() => setFailed(true));
  }
  return (
    <View testID="cover" style={[styles.cover, { backgroundColor: colors.page }]}>
      <EmptyState icon="lock-closed-outline" title={t.common.appName} detail={locked ? t.lock.locked : undefined}>
        {locked && <Button label={t.lock.unlock} onPress={ask} />}
        {failed && <Notice kind="error" text={t.common.failed} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { ...StyleSheet.absoluteFill, justifyContent: 'center' } });
