import { ScrollView } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Marked } from '@/components/ui/Marked';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { markedRanges } from '@/lib/forms/client-form-message';
import { radius, space } from '@/lib/tokens';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { PasteButton } from './PasteButton';

/** The way to paste a message, and then that message, marked where the fields on the screen came from. */
export function PastedMessage({ form }: { form: ClientForm }) {
  const styles = useStyles();
  const { message } = form.values;
  const { said } = form.person;
  return (
    <Column gap="xs">
      <PasteButton form={form} />
      {message && said && (
        <ScrollView testID="message" nestedScrollEnabled tabIndex={0} style={styles.box}>
          <Text style={styles.text}>
            <Marked text={message.text} ranges={markedRanges(said)} />
          </Text>
        </ScrollView>
      )}
    </Column>
  );
}

export function KeepMessage({ form: { values, formControl } }: { form: ClientForm }) {
  const t = useWords();
  const keep = (on: boolean) => formControl.setValue('keepMessage', on);
  return values.message && <Toggle label={t.paste.keep} value={values.keepMessage} onChange={keep} />;
}

const useStyles = themedStyles(({ colors, scale }) => ({
  box: { maxHeight: 190 * scale, borderRadius: radius.field, backgroundColor: colors.field },
  text: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
