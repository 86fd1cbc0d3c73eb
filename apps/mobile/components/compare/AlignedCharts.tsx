import type { Client } from '@saju/records';
import { StyleSheet } from 'react-native';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { solarText } from '@/lib/chart/birth-text';
import { monthDoubt } from '@/lib/chart/cautions';
import { LEFT_TO_RIGHT } from '@/lib/chart/columns';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** One chart under another, so that each pillar stands in one column. */
export function AlignedCharts({ clients, onRemove }: { clients: Client[]; onRemove: (id: string) => void }) {
  const t = useWords();
  const size = clients.length > 2 ? 40 : 52;
  return (
    <ListCard>
      {clients.map((client, index) => (
        <Column key={client.id} gap="xs" testID="compared" style={styles.chart}>
          <Row>
            <Column fill gap="none">
              <Text variant="heading">{client.name}</Text>
              <Text variant="detail" tone="secondary">
                {dotted(t.chart.genders[client.gender], solarText(t, client), monthDoubt(t, client))}
              </Text>
            </Column>
            <IconButton bare icon="close" label={t.common.remove(client.name)} onPress={() => onRemove(client.id)} />
          </Row>
          <Row gap="none">
            {LEFT_TO_RIGHT.map((position) => (
              <Column key={position} fill gap="xs" style={styles.column}>
                {index === 0 && (
                  <Text variant="caption" tone="muted" dense>
                    {t.vocabulary.pillars[position]}
                  </Text>
                )}
                <PillarTiles position={position} pillar={client.pillars[position]} size={size} />
              </Column>
            ))}
          </Row>
        </Column>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: space.sm, paddingBottom: space.md },
  column: { alignItems: 'center' },
});
