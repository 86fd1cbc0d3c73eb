import { StyleSheet, View } from 'react-native';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import type { Section } from '@/lib/manual/manual';
import { space, typeScale } from '@/lib/tokens';

export function ManualSection({ paragraphs }: Section) {
  return (
    <Scroll textOnly>
      {paragraphs.map(({ bullet, spans }, index) => (
        <View key={index} style={styles.paragraph}>
          {bullet && (
            <Text variant="prose" tone="muted" style={styles.bullet}>
              {bullet}
            </Text>
          )}
          <Text variant="prose" selectable>
            {spans.map(({ text, mark }, at) => (
              <Text
                key={at}
                variant="prose"
                tone={mark === 'typed' ? 'accent' : 'text'}
                style={mark === 'label' && styles.label}
              >
                {text}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </Scroll>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: space.sm },
  bullet: { flexShrink: 0 },
  label: { fontWeight: typeScale.strong.weight },
});
