import { LONGEST_MESSAGE } from '@saju/intake/typed';
import { ClipboardPasteButton, getStringAsync, isPasteButtonAvailable } from 'expo-clipboard';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { TOUCH_TARGET } from '@/lib/tokens';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';

export function usePasteMessage({ paste }: ClientForm) {
  const t = useWords();
  return (text: string) => {
    const problem = paste(text);
    if (problem) toast(problem === 'tooLong' ? t.paste.tooLong(LONGEST_MESSAGE) : t.paste.noBirth);
    else Keyboard.dismiss();
  };
}

/** The clipboard is read only at this tap. With any button but its own, iOS would ask for permission each time. */
export function PasteButton({ form }: { form: ClientForm }) {
  const t = useWords();
  const { colors } = useTheme();
  const paste = usePasteMessage(form);
  const label = form.values.message ? t.paste.another : t.paste.action;
  const read = () => getStringAsync().then(paste, () => toast(t.paste.refused));
  return isPasteButtonAvailable ? (
    <Row spread wrap>
      <Text variant="strong">{label}</Text>
      <ClipboardPasteButton
        acceptedContentTypes={['plain-text']}
        backgroundColor={colors.primary}
        foregroundColor={colors.onPrimary}
        style={{ width: 132, height: TOUCH_TARGET }}
        onPress={(pasted) => pasted.type === 'text' && paste(pasted.text)}
      />
    </Row>
  ) : (
    <Row>
      <Chip icon="document-text-outline" label={label} onPress={read} />
    </Row>
  );
}
