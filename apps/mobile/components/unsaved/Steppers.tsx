import { lunarFields } from '@saju/records';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { lunarText } from '@/lib/chart/birth-text';
import { solarTimeLine } from '@/lib/chart/ledger';
import { dotted } from '@/lib/format';
import type { BirthPreview } from '@/lib/forms/birth-entry';
import { clockSpan, stepDay, stepHour } from '@/lib/forms/birth-steps';
import type { Words } from '@/lib/i18n';
import { placeName } from '@/lib/places';
import { useWords } from '@/store/preferences';
import { Stepper } from './Stepper';

export const timeText = (t: Words, { fields: { birthTime, namedHour } }: BirthPreview) =>
  birthTime ?? (namedHour === null ? t.form.timeUnknown : (t.vocabulary.namedHours[namedHour] ?? ''));

interface Props {
  shown: BirthPreview;
  /** The clock time that the form holds, if any. */
  typedTime: string | null;
  onShow: (birth: BirthPreview) => void;
}

export function Steppers({ shown, typedTime, onShow }: Props) {
  const t = useWords();
  const { solarBirthDate, namedHour, placeId } = shown.fields;
  const way = (label: string, birth?: BirthPreview) => ({ label, onPress: birth && (() => onShow(birth)) });
  return (
    <Column gap="xs">
      <Row wrap style={{ alignItems: 'stretch' }}>
        <Stepper
          testID="shown-date"
          width={160}
          label={t.unsaved.date}
          value={solarBirthDate}
          back={way(t.unsaved.dayBefore, stepDay(shown, -1))}
          forward={way(t.unsaved.dayAfter, stepDay(shown, 1))}
        />
        <Stepper
          testID="shown-time"
          width={112}
          label={t.unsaved.time}
          value={timeText(t, shown)}
          back={way(t.unsaved.hourBefore, stepHour(shown, -1, typedTime))}
          forward={way(t.unsaved.hourAfter, stepHour(shown, 1, typedTime))}
        />
      </Row>
      <Text testID="shown-detail" variant="caption" tone="muted" center>
        {dotted(
          lunarText(t, lunarFields(solarBirthDate)),
          placeName(t, placeId),
          namedHour === null
            ? solarTimeLine(t, shown.chart, solarBirthDate)
            : t.unsaved.onTheClock(clockSpan(shown, namedHour)),
        )}
      </Text>
    </Column>
  );
}
