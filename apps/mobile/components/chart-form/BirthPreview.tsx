import { lunarFields } from '@saju/records';
import { router } from 'expo-router';
import { Keyboard, StyleSheet } from 'react-native';
import { MiniChart } from '@/components/chart/MiniChart';
import { Panel } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { lunarText } from '@/lib/chart/birth-text';
import { solarTimeLine } from '@/lib/chart/ledger';
import { schoolName } from '@/lib/chart/school';
import type { BirthPreview as Preview } from '@/lib/forms/birth-entry';
import { space } from '@/lib/tokens';
import type { OpenForm } from '@/store/client-form';
import { useFormPart } from '@/store/client-form-state';
import { useWords } from '@/store/preferences';

function Glance({ preview: { fields, chart } }: { preview: Preview }) {
  const t = useWords();
  const size = useTheme().narrow ? 24 : 32;
  const notes = [
    solarTimeLine(t, chart, fields.solarBirthDate),
    chart.correction?.daylightSavingSeconds && t.chart.daylightSavingApplied,
    chart.precision === 'named' && t.chart.namedAsGiven,
    chart.monthUncertain && t.chart.monthUncertain,
    fields.school && schoolName(t, chart.school),
  ].filter(Boolean);
  return (
    <Row gap="xs">
      <Column fill gap="none">
        <Text variant="label" dense>
          {`${t.chart.solar} ${fields.solarBirthDate}`}
        </Text>
        <Text variant="label" dense>
          {lunarText(t, lunarFields(fields.solarBirthDate))}
        </Text>
        <Text variant="caption" tone="secondary" dense>
          {notes.join('\n')}
        </Text>
      </Column>
      <MiniChart pillars={chart.pillars} size={size} />
      <Icon name="chevron-forward" size={18} />
    </Row>
  );
}

/** The chart of what has been typed so far, with the date in both calendars. A tap opens its whole reading. */
export function BirthPreview({ open: { form, id } }: { open: OpenForm }) {
  const t = useWords();
  const preview = useFormPart(form, ({ birth }) => birth.preview);
  const read = () => {
    Keyboard.dismiss();
    router.push(`/unsaved?form=${id}`);
  };
  return (
    <Panel testID="preview" style={styles.panel}>
      {preview ? (
        <Touchable accessibilityHint={t.unsaved.open} onPress={read} style={[styles.content, styles.glance]}>
          <Glance preview={preview} />
        </Touchable>
      ) : (
        <Column gap="xs" style={styles.content}>
          <Text tone="secondary" center dense>
            {t.form.previewEmpty}
          </Text>
          <Text variant="caption" tone="secondary" center dense>
            {t.form.previewAnyDate}
          </Text>
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 0, paddingVertical: 0 },
  content: { minHeight: 94, justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.md },
  glance: { paddingRight: space.xs },
});
