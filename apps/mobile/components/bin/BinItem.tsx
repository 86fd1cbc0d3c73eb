import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { dotted, firstWords, localDate } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { space } from '@/lib/tokens';
import { type BinRow, daysLeft } from '@/store/bin/bin';
import { useNow } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';

export const binTitle = ({ name, about }: BinRow) => dotted(name, firstWords(about ?? '', 40));

function binDetail(t: Words, { kind, date, sessions }: BinRow): string {
  const day = date && kind === 'session' ? localDate(date) : date;
  return dotted(t.bin.kinds[kind], day, sessions > 0 && t.bin.sessions(sessions));
}

export function BinItem({ row, onRestore, onDelete }: { row: BinRow; onRestore: () => void; onDelete: () => void }) {
  const t = useWords();
  const now = useNow();
  const { large, narrow } = useTheme();
  const stacked = large || narrow;
  return (
    <Card testID="binned" style={[styles.card, !stacked && styles.across]}>
      <Column fill={!stacked} gap="none">
        <Text variant="strong" numberOfLines={2}>
          {binTitle(row)}
        </Text>
        <Text variant="detail" tone="secondary">
          {binDetail(t, row)}
        </Text>
        {row.heir !== null && (
          <Text variant="detail" tone="secondary">
            {t.bin.mergedInto(firstWords(row.heir, 40))}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {t.bin.daysLeft(daysLeft(row, now))}
        </Text>
      </Column>
      <Row gap="none" style={styles.actions}>
        <Button kind="quiet" label={t.bin.restore} onPress={onRestore} />
        <IconButton bare icon="trash-outline" label={t.bin.deleteNow} onPress={onDelete} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: space.xs, paddingVertical: space.md, paddingRight: space.sm },
  across: { flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
});
