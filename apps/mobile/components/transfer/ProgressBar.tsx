import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { radius } from '@/lib/tokens';
import type { Progress } from '@/store/import-job';
import { useWords } from '@/store/preferences';

export function ProgressBar({ title, done, cancel }: Progress) {
  const t = useWords();
  const styles = useStyles();
  const percent = Math.floor(done * 100);
  return (
    <Column gap="sm">
      <Row spread>
        <Text variant="strong">{title}</Text>
        <Text variant="strong" tone="muted">{`${percent}%`}</Text>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Button kind="secondary" label={t.common.cancel} onPress={cancel} />
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: 8, backgroundColor: colors.accent },
}));
