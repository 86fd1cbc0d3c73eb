import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { SHORTCUT_KEYS } from '@/lib/platform/keys';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

const LISTED = ['find', 'step', 'add', 'main', 'save', 'close'] as const;

/** The list in More, where there is likely to be a keyboard. */
export function Shortcuts() {
  const t = useWords();
  const { desk } = useTheme();
  const keys = SHORTCUT_KEYS;
  if (!desk || !keys) return null;
  return (
    <>
      <SectionTitle title={t.desk.shortcuts} />
      <Card testID="shortcuts" style={{ gap: space.md }}>
        {LISTED.map((name) => (
          <Row key={name} spread wrap>
            <Text>{t.desk[name]}</Text>
            <Text variant="strong" tone="accent">
              {keys[name]}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
