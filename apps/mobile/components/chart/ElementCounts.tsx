import { type Element, elementCounts, ELEMENTS, type Pillars } from '@saju/engine';
import { View, type ViewStyle } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

export function Swatch({ element, spaced }: { element: Element; spaced?: boolean }) {
  const styles = useStyles();
  return <View style={[styles[element], spaced && styles.spaced]} />;
}

export function ElementCounts({ pillars }: { pillars: Pillars }) {
  const t = useWords();
  const styles = useStyles();
  const counts = elementCounts(pillars);
  return (
    <Row wrap gap="xs" testID="element-counts" style={styles.counts}>
      {ELEMENTS.map((element) => (
        <Row key={element} gap="none">
          <Swatch element={element} spaced />
          <Text variant="detail">{`${t.vocabulary.elements[element]}\u00a0`}</Text>
          <Text variant="label">{counts[element]}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles<Record<string, ViewStyle>>(({ scheme }) => ({
  counts: { justifyContent: 'space-around' },
  spaced: { marginRight: space.xs },
  ...Object.fromEntries(
    Object.entries(ELEMENT_COLORS[scheme]).map(([element, { fill, edge }]) => [
      element,
      { width: 12, height: 12, borderRadius: 4, borderWidth: 1, backgroundColor: fill, borderColor: edge },
    ]),
  ),
}));
