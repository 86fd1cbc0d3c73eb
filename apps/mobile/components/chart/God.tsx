import { Text, type Tone } from '@/components/ui/Text';
import { fontOf, themedStyles } from '@/components/ui/theme';
import { useWords } from '@/store/preferences';

/** A ten god over or under a tile. In English each has room for two lines, so that the tiles stay level. */
export function God({ name, tone, small }: { name: string; tone?: Tone; small?: boolean }) {
  const t = useWords();
  const styles = useStyles();
  const english = t.language === 'en';
  return (
    <Text
      variant={english || small ? 'caption' : 'label'}
      tone={tone}
      center
      style={english ? styles.english : styles.korean}
    >
      {t.vocabulary.breakable(name).replace(' ', '\n')}
    </Text>
  );
}

const useStyles = themedStyles(({ scale }) => {
  const { lineHeight = 0 } = fontOf('micro', scale);
  return {
    korean: { lineHeight: Math.round(16 * scale) },
    english: { maxWidth: '100%', lineHeight, minHeight: 2 * lineHeight, fontWeight: '500', letterSpacing: -0.4 },
  };
});
