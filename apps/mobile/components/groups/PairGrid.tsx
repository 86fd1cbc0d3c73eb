import { BRANCH_HANJA, STEM_HANJA } from '@saju/engine';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { LEFT_TO_RIGHT } from '@/lib/chart/columns';
import { type Meeting, meetingsOf, type Person } from '@/lib/compare/people';
import type { Words } from '@/lib/i18n';
import { radius, space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

type Cell = { text: string; uncertain?: boolean }[];

/** "day–year 子丑 combine", with pillars and characters in the order of the names. */
function entryOf({ vocabulary }: Words, { positions, characters, kind, uncertain }: Meeting): Cell[number] {
  const places = [...new Set(positions)].map((at) => vocabulary.positions[at] + vocabulary.afterPositions.branch);
  const hanja = characters.map((branch) => BRANCH_HANJA[branch]).join('');
  return {
    text: `${places.join('–')}\n${hanja} ${vocabulary.relations[kind]}${uncertain ? '\u00a0?' : ''}`,
    uncertain,
  };
}

/** The day stems, then what each branch of the first person combines or clashes with, anywhere in the other's chart. */
function cellsOf(t: Words, one: Person, other: Person): Cell[] {
  const { dayStems, branches } = meetingsOf(one, other);
  const shown = branches.filter(({ kind }) => kind === 'branchCombine' || kind === 'branchClash');
  const stems = [one, other].map(({ pillars }) => STEM_HANJA[pillars.day.stem]).join('');
  return [
    dayStems ? [{ text: t.groups.dayStems(stems, dayStems.kind === 'stemCombine') }] : [],
    ...LEFT_TO_RIGHT.map((at) => shown.filter(({ positions }) => positions[0] === at).map((each) => entryOf(t, each))),
  ];
}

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

/** One line of the grid, which opens the pair's Compatibility. */
export function PairRow({ one, other }: { one: Person; other: Person }) {
  const t = useWords();
  const styles = useStyles();
  const { large } = useTheme();
  const cells = cellsOf(t, one, other);
  // Large text cannot stand in five columns, so it lists only what there is.
  const shown = large ? [cells.flat()] : cells;
  const open = () => router.push(`/compatibility?client=${one.client.id}&other=${other.client.id}`);
  return (
    <Touchable testID="pair" onPress={open} style={styles.pair}>
      <Divider />
      <Row spread>
        <Text variant="label">{`${one.label} · ${other.label}`}</Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
      <Row gap="none" style={styles.cells}>
        {shown.map((entries, index) => (
          <View key={index} testID="cell" style={styles.cell}>
            {entries.map(({ text, uncertain }) => (
              <Text
                key={text}
                variant="micro"
                tone={uncertain ? 'caution' : 'text'}
                center
                style={[styles.entry, uncertain ? styles.uncertain : styles.found]}
              >
                {text}
              </Text>
            ))}
            {entries.length === 0 && (
              <Text variant="micro" tone="muted" center style={styles.entry}>
                –
              </Text>
            )}
          </View>
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, large }) => ({
  pair: { paddingBottom: space.sm, gap: space.xs },
  cells: { alignItems: 'flex-start', gap: 2, marginHorizontal: large ? 0 : -space.sm },
  heading: { flex: 1, paddingVertical: space.xs },
  cell: { flex: 1, gap: 2 },
  entry: { paddingVertical: space.xs, paddingHorizontal: 2, borderRadius: radius.xs, overflow: 'hidden' },
  found: { backgroundColor: colors.tint },
  uncertain: { backgroundColor: colors.cautionTint },
}));
