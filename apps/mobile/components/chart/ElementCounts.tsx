import { type Element, elementCounts, ELEMENTS, type Pillars } from '@saju/engine';
import { View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { ELEMENT_COLORS } from '@/lib/chart/tile';
import { useWords } from '@/store/preferences';

export function Swatch({ element }: { element: Element }) {
  const { fill, edge } = ELEMENT_COLORS[useTheme().scheme][element];
  return (
    <View
      style={{ width: 12, height: 12, borderRadius: 4, borderWidth: 1, backgroundColor: fill, borderColor: edge }}
    />
  );
}

export function ElementCounts({ pillars }: { pillars: Pillars }) {
  const t = useWords();
  const counts = elementCounts(pillars);
  return (
    <Row wrap gap="xs" testID="element-counts" style={{ justifyContent: 'space-around' }}>
      {ELEMENTS.map((element) => (
        <Row key={element} gap="xs">
          <Swatch element={element} />
          <Text variant="detail">
            {t.vocabulary.elements[element]} <Text variant="label">{counts[element]}</Text>
          </Text>
        </Row>
      ))}
    </Row>
  );
}
