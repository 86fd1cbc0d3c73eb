import type { Pillars } from '@saju/engine';
import { StyleSheet, View } from 'react-native';
import { MiniChart } from '@/components/chart/MiniChart';
import { Gradient } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** 戊辰 庚申 甲子 丙寅, which has all five elements. */
const EMBLEM: Pillars = {
  year: { stem: 4, branch: 4 },
  month: { stem: 6, branch: 8 },
  day: { stem: 0, branch: 0 },
  hour: { stem: 2, branch: 2 },
};

export function Welcome() {
  const t = useWords();
  return (
    <Gradient style={styles.card}>
      <View aria-hidden style={styles.emblem}>
        <MiniChart pillars={EMBLEM} size={44} />
      </View>
      <Text role="heading" variant="display">
        {t.common.appName}
      </Text>
      <Text tone="secondary">{t.signIn.tagline}</Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginVertical: space.md, padding: space.xl, borderRadius: radius.drawer },
  emblem: { marginBottom: space.lg },
});
