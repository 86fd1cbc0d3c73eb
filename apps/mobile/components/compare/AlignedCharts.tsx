import { pillarHanja, type Position } from '@saju/engine';
import { StyleSheet } from 'react-native';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { solarText } from '@/lib/chart/birth-text';
import { LEFT_TO_RIGHT } from '@/lib/chart/columns';
import { otherPillar, type Person } from '@/lib/compare/people';
import { caveatsOf } from '@/lib/compare/person-text';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** Under a pillar in doubt, what it would be on the term's other side. */
function Otherwise({ person, position }: { person: Person; position: Position }) {
  const t = useWords();
  const pillar = otherPillar(person, position);
  return pillar ? (
    <Text variant="label" tone="caution" dense center>
      {t.compare.or(pillarHanja(pillar))}
    </Text>
  ) : null;
}

/** One chart under another, so that each pillar stands in one column. */
export function AlignedCharts({ people, onRemove }: { people: Person[]; onRemove: (id: string) => void }) {
  const t = useWords();
  const size = people.length > 2 ? 40 : 52;
  return (
    <ListCard>
      {people.map((person, index) => {
        const { client, label, pillars } = person;
        const caveats = caveatsOf(t, person);
        return (
          <Column key={client.id} gap="xs" testID="compared" style={styles.chart}>
            <Row>
              <Column fill gap="none">
                <Text variant="heading">{label}</Text>
                <Text variant="detail" tone="secondary">
                  {dotted(t.chart.genders[client.gender], solarText(t, client))}
                </Text>
                {caveats ? (
                  <Text variant="detail" tone={person.otherwise ? 'caution' : 'secondary'}>
                    {caveats}
                  </Text>
                ) : null}
              </Column>
              <IconButton bare icon="close" label={t.common.remove(label)} onPress={() => onRemove(client.id)} />
            </Row>
            <Row gap="none" style={styles.pillars}>
              {LEFT_TO_RIGHT.map((position) => (
                <Column key={position} fill gap="xs" style={styles.column}>
                  {index === 0 && (
                    <Text variant="caption" tone="muted" dense>
                      {t.vocabulary.pillars[position]}
                    </Text>
                  )}
                  <PillarTiles position={position} pillar={pillars[position]} size={size} />
                  <Otherwise person={person} position={position} />
                </Column>
              ))}
            </Row>
          </Column>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: space.sm, paddingBottom: space.md },
  pillars: { alignItems: 'flex-start' },
  column: { alignItems: 'center' },
});
