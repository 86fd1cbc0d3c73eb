import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Field, useFieldStyles } from '@/components/ui/Field';
import { Marked } from '@/components/ui/Marked';
import { Opened } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import type { Range } from '@/lib/search/highlight';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

/** How far before a match its block may start. */
const LEAD = 120;

/** Where to break the text so that the match lies near the top of the second part: at its line, or else at a space. */
function breakBefore(text: string, { start }: Range): number {
  const line = text.lastIndexOf('\n', start - 1) + 1;
  return start - line <= LEAD ? line : Math.max(text.lastIndexOf(' ', start - 20) + 1, start - LEAD);
}

/** An input can neither highlight nor be scrolled to a word, so a search result is shown as text until it is tapped. */
export function AtMatch({
  label,
  text,
  match,
  height,
  onEdit,
}: {
  label: string;
  text: string;
  match: Range;
  height: number;
  onEdit: () => void;
}) {
  const t = useWords();
  const styles = useFieldStyles();
  const scroller = useRef<ScrollView>(null);
  const cut = breakBefore(text, match);
  return (
    <Opened asked>
      <Field label={label} aside={t.sessions.tapToEdit}>
        <View style={[styles.box, { height, alignItems: 'stretch' }]}>
          <ScrollView ref={scroller} nestedScrollEnabled>
            <Pressable
              role="button"
              onPress={onEdit}
              style={{ minHeight: height - space.xs, paddingHorizontal: space.lg, paddingVertical: space.md }}
            >
              {cut > 0 && <Text variant="prose">{text.slice(0, cut).replace(/\n$/, '')}</Text>}
              <View
                onLayout={({ nativeEvent: { layout } }) =>
                  scroller.current?.scrollTo({ y: layout.y - height / 5, animated: false })
                }
              >
                <Text variant="prose">
                  <Marked text={text.slice(cut)} ranges={[{ start: match.start - cut, end: match.end - cut }]} />
                </Text>
              </View>
            </Pressable>
          </ScrollView>
        </View>
      </Field>
    </Opened>
  );
}
