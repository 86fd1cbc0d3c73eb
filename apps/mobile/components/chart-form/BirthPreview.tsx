import { lunarFields } from '@saju/records';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { Keyboard } from 'react-native';
import { MiniChart } from '@/components/chart/MiniChart';
import { Panel } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { lunarText } from '@/lib/chart/birth-text';
import { solarTimeLine } from '@/lib/chart/ledger';
import { schoolName } from '@/lib/chart/school';
import type { BirthPreview as Preview } from '@/lib/forms/birth-entry';
import { space } from '@/lib/tokens';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';

function Glance({ preview: { fields, chart } }: { preview: Preview }) {
  const t = useWords();
  const { narrow, large } = useTheme();
  const dates = narrow ? 'caption' : 'label';
  const notes = [
    chart.monthUncertain && t.chart.monthUncertain,
    schoolName(t, chart.school),
    solarTimeLine(t, chart, fields.solarBirthDate),
    chart.correction?.daylightSavingSeconds && t.chart.daylightSavingApplied,
    chart.precision === 'named' && t.chart.namedAsGiven,
  ].filter(Boolean);
  return (
    <Row gap="xs">
      <Column fill gap="none">
        <Text variant={dates} dense>
          {`${t.chart.solar} ${fields.solarBirthDate}`}
        </Text>
        <Text variant={dates} dense>
          {lunarText(t, lunarFields(fields.solarBirthDate))}
        </Text>
        <Text variant={narrow ? 'micro' : 'caption'} tone="secondary" dense numberOfLines={3}>
          {notes.join('\n')}
        </Text>
      </Column>
      <MiniChart pillars={chart.pillars} size={narrow ? 22 : large ? 26 : 32} />
      <Icon name="chevron-forward" size={14} />
    </Row>
  );
}

/** The chart of what has been typed so far, with the date in both calendars. A tap opens its whole reading. */
export function BirthPreview({ form: { id, person } }: { form: ClientForm }) {
  const t = useWords();
  const styles = useStyles();
  // Drawn after the key itself, so that quick typing skips the charts in between.
  const preview = useDeferredValue(person.birth.preview);
  const { calendar, place } = person.problems;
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
            {calendar ? t.paste.chooseCalendar : (place ?? t.form.previewEmpty)}
          </Text>
          {!person.said && (
            <Text variant="caption" tone="secondary" center dense>
              {t.form.previewAnyDate}
            </Text>
          )}
        </Column>
      )}
    </Panel>
  );
}

// One height whatever it shows: the fields below would otherwise jump, and be laid out again, at each key.
const useStyles = themedStyles(({ scale }) => ({
  panel: { paddingHorizontal: 0, paddingVertical: 0 },
  content: { height: 100 * Math.min(scale, 1.25), justifyContent: 'center', paddingHorizontal: space.lg },
  glance: { paddingLeft: space.md, paddingRight: space.xs },
}));
