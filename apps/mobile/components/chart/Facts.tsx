import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  facts: (string | false | undefined)[];
  center?: boolean;
}

/** Facts on a line, with dots between. The line breaks between them, so never inside a date. */
export function Facts({ facts, center }: Props) {
  const present = facts.filter(Boolean);
  return (
    <View style={[styles.line, center && styles.center]}>
      {present.map((fact, index) => (
        <Text key={index} variant={center ? 'body' : 'detail'} tone="secondary" center={center}>
          {index + 1 < present.length ? `${fact}\u00a0·\u00a0` : fact}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  center: { justifyContent: 'center' },
});
