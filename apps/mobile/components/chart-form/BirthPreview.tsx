import { StyleSheet } from 'react-native';
import { MiniChart } from '@/components/chart/MiniChart';
import { Panel } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { lunarFields } from '@saju/records';
import { lunarText } from '@/lib/chart/birth-text';
import { solarTimeLine } from '@/lib/chart/ledger';
import { type ClientForm, useFormPart } from '@/store/client-form-state';
import { useWords } from '@/store/preferences';

/** The chart of what has been typed so far, with the date in both calendars. */
export function BirthPreview({ form }: { form: ClientForm }) {
  const t = useWords();
  const preview = useFormPart(form, ({ birth }) => birth.preview);
  const size = useTheme().narrow ? 26 : 32;
  if (!preview) {
    return (
      <Panel testID="preview" style={styles.panel}>
        <Text tone="secondary" center dense>
          {t.form.previewEmpty}
        </Text>
      </Panel>
    );
  }
  const { fields, chart } = preview;
  const notes = [
    solarTimeLine(t, chart, fields.solarBirthDate),
    chart.correction?.daylightSavingSeconds && t.chart.daylightSavingApplied,
    chart.precision === 'named' && t.chart.namedAsGiven,
    chart.monthUncertain && t.chart.monthUncertain,
  ].filter(Boolean);
  return (
    <Panel testID="preview" style={styles.panel}>
      <Row>
        <Column fill gap="none">
          <Text variant="label" dense>
            {t.chart.solar} {fields.solarBirthDate}
          </Text>
          <Text variant="label" dense>
            {lunarText(t, lunarFields(fields.solarBirthDate))}
          </Text>
          <Text variant="caption" tone="secondary" dense>
            {notes.join('\n')}
          </Text>
        </Column>
        <MiniChart pillars={chart.pillars} size={size} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { minHeight: 94, justifyContent: 'center' } });
