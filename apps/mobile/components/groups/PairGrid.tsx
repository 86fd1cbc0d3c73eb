import { type Pillars, type Position, type Relation, relationsBetween } from '@saju/engine';
import type { Client } from '@saju/records';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { LEFT_TO_RIGHT } from '@/lib/chart/columns';
import { relationName } from '@/lib/chart/relations';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** The day stems, then each pair of branches. Null where there is neither combine nor clash, undefined without both hours. */
function cellsOf(one: Pillars, other: Pillars): (Relation | null | undefined)[] {
  const { dayStems, branches } = relationsBetween(one, other);
  const at = (position: Position) =>
    one[position] &&
    other[position] &&
    (branches.find(({ positions }) => positions.every((each) => each === position)) ?? null);
  return [dayStems, ...LEFT_TO_RIGHT.map(at)];
}

export const pairsOf = (clients: Client[]) =>
  clients.flatMap((one, index) =>
    clients.slice(index + 1).map((other) => ({ id: `${one.id} ${other.id}`, one, other })),
  );

export function PairHeadings() {
  const t = useWords();
  const styles = useStyles();
  const { positions, parts } = t.vocabulary;
  if (useTheme().large) return null;
  return (
    <Row gap="none" style={styles.cells}>
      {[positions.day + parts.stem, ...LEFT_TO_RIGHT.map((position) => positions[position] + parts.branch)].map(
        (title) => (
          <Text key={title} variant="micro" tone="muted" center style={styles.heading}>
            {title}
          </Text>
        ),
      )}
    </Row>
  );
}

/** One line of the grid: two members, and how each of their pillars meets the other's. */
export function PairRow({ one, other }: { one: Client; other: Client }) {
  const t = useWords();
  const styles = useStyles();
  const { large } = useTheme();
  const cells = cellsOf(one.pillars, other.pillars);
  // Large text cannot stand in five columns, so it lists only what there is.
  const shown = large ? cells.filter(Boolean) : cells;
  return (
    <Column gap="xs" testID="pair" style={styles.pair}>
      <Divider />
      <Text variant="label">{`${one.name} · ${other.name}`}</Text>
      <Row gap="none" style={styles.cells}>
        {(shown.length ? shown : [null]).map((relation, index) => (
          <View key={index} testID="cell" style={[styles.cell, relation && styles.found]}>
            <Text variant="micro" tone={relation ? 'text' : 'muted'} center>
              {relation ? relationName(t, relation) : relation === null && '–'}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, large }) => ({
  pair: { paddingBottom: space.sm },
  cells: {
    flexDirection: large ? 'column' : 'row',
    alignItems: 'stretch',
    gap: 2,
    marginHorizontal: large ? 0 : -space.sm,
  },
  heading: { flex: 1, paddingVertical: space.xs },
  cell: { flex: large ? undefined : 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.xs },
  found: { backgroundColor: colors.tint },
}));
