import { StyleSheet, View } from 'react-native';
import type { Range } from '@/lib/search/highlight';
import { Marked } from './Marked';
import { Opened } from './Scroll';
import { Text } from './Text';

/** A long text to read, inside a `Scroll`. With a match, it opens there. */
export function Prose({ text, match }: { text: string; match?: Range }) {
  return (
    <View>
      {match && (
        // A word cannot be scrolled to, but the end of an unseen copy of what comes before it can.
        <View aria-hidden style={styles.before}>
          <Text variant="prose">{text.slice(0, match.end)}</Text>
          <Opened asked style={styles.margin} />
        </View>
      )}
      <Text variant="prose" selectable>
        <Marked text={text} ranges={match ? [match] : []} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  before: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  margin: { height: 96 },
});
