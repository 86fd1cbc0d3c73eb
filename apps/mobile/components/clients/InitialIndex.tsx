import { ScrollView } from 'react-native';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

interface Props {
  initials: string[];
  /** Undefined for all. */
  chosen: string | undefined;
  onChange: (initial: string | undefined) => void;
}

/** ㄱㄴㄷ down the edge of the list. A letter narrows it to the names under that letter. */
export function InitialIndex({ initials, chosen, onChange }: Props) {
  const t = useWords();
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      aria-label={t.clients.index}
      showsVerticalScrollIndicator={false}
      style={styles.index}
      contentContainerStyle={styles.content}
    >
      {[undefined, ...initials].map((initial) => (
        <Touchable
          key={initial ?? ''}
          role="radio"
          aria-checked={initial === chosen}
          onPress={() => onChange(initial)}
          style={styles.target}
        >
          <Text
            dense
            center
            variant={initial ? 'strong' : 'caption'}
            tone={initial === chosen ? 'accent' : 'muted'}
            style={[styles.letter, initial === chosen && styles.chosen]}
          >
            {initial ?? t.clients.all}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // It takes the list's side margin, and a little more.
  index: { flexGrow: 0, flexShrink: 0, width: TOUCH_TARGET, marginLeft: -space.gutter },
  content: { paddingBottom: space.gutter },
  target: { alignItems: 'center', justifyContent: 'center' },
  letter: { width: 34, paddingVertical: 6, borderRadius: radius.sm, overflow: 'hidden' },
  chosen: { backgroundColor: colors.tint },
}));
