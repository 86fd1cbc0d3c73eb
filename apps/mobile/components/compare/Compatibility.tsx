import { elementCounts, ELEMENTS, relationsBetween, STEM_HANJA, tenGod } from '@saju/engine';
import type { Client } from '@saju/records';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/chart/ElementCounts';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { relationName } from '@/lib/chart/relations';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

function ElementBalance({ one, other }: { one: Client; other: Client }) {
  const t = useWords();
  const [left, right] = [elementCounts(one.pillars), elementCounts(other.pillars)];
  const side = (text: string | number) => (
    <Text variant="strong" center style={styles.third}>
      {text}
    </Text>
  );
  return (
    <ListCard testID="balance">
      <Row style={styles.line}>
        {side(one.name)}
        {side('')}
        {side(other.name)}
      </Row>
      {ELEMENTS.map((element) => (
        <Row key={element} style={styles.line}>
          {side(left[element])}
          <Row gap="xs" style={styles.element}>
            <Swatch element={element} />
            <Text>{t.vocabulary.elements[element]}</Text>
          </Row>
          {side(right[element])}
        </Row>
      ))}
    </ListCard>
  );
}

/** How two charts meet, in names only. */
export function Compatibility({ one, other }: { one: Client; other: Client }) {
  const t = useWords();
  const { dayStems, branches } = relationsBetween(one.pillars, other.pillars);
  const stemOf = ({ pillars }: Client) => pillars.day.stem;
  const godTo = (from: Client, to: Client) => (
    <ValueRow title={t.compare.godTo(from.name, to.name)} value={t.vocabulary.gods[tenGod(stemOf(to), stemOf(from))]} />
  );
  return (
    <>
      <SectionTitle title={t.compare.dayStems} />
      <ListCard testID="day-stems">
        <ValueRow
          title={dotted(STEM_HANJA[stemOf(one)], STEM_HANJA[stemOf(other)])}
          value={dayStems ? t.vocabulary.relations[dayStems.kind] : t.compare.neither}
        />
        {godTo(one, other)}
        {godTo(other, one)}
      </ListCard>
      <SectionTitle title={t.compare.branches} />
      <ListCard testID="branches">
        {branches.map((relation) => (
          <ValueRow
            key={relation.positions.join()}
            title={relationName(t, relation)}
            detail={dotted(
              ...relation.positions.map(
                (position, index) =>
                  `${(index ? other : one).name} ${t.vocabulary.positions[position]}${t.vocabulary.parts.branch}`,
              ),
            )}
          />
        ))}
        {branches.length === 0 && <ValueRow title={t.compare.neither} />}
      </ListCard>
      <SectionTitle title={t.compare.elements} />
      <ElementBalance one={one} other={other} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm },
  third: { flex: 1 },
  element: { minWidth: '30%', justifyContent: 'center' },
});
