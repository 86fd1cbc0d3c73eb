import { ELEMENTS } from '@saju/engine';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/chart/ElementCounts';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { countsOf, type Person } from '@/lib/compare/people';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

function Count({ counts }: { counts: number[] }) {
  const t = useWords();
  const [count, other] = counts;
  return (
    <Text variant="strong" tone={other ? 'caution' : 'text'} center style={styles.third}>
      {other ? `${count} ${t.compare.or(String(other))}` : count}
    </Text>
  );
}

/** Two people's counts of each element, and why they may not be comparable. */
export function ElementBalance({ one, other }: { one: Person; other: Person }) {
  const t = useWords();
  return (
    <>
      <ListCard testID="balance">
        <Row style={styles.line}>
          {[one.label, '', other.label].map((label, index) => (
            <Text key={index} variant="strong" center style={label ? styles.third : styles.element}>
              {label}
            </Text>
          ))}
        </Row>
        {ELEMENTS.map((element) => (
          <Row key={element} style={styles.line}>
            <Count counts={countsOf(one, element)} />
            <Row gap="xs" style={styles.element}>
              <Swatch element={element} />
              <Text>{t.vocabulary.elements[element]}</Text>
            </Row>
            <Count counts={countsOf(other, element)} />
          </Row>
        ))}
      </ListCard>
      {[one, other].map(
        ({ client, label, pillars }) =>
          !pillars.hour && <Notice key={client.id} text={t.compare.sixCharacters(label)} />,
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm },
  third: { flex: 1 },
  element: { minWidth: '30%', justifyContent: 'center' },
});
