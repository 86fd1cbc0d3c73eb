import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Periods } from '@/lib/chart/periods';
import { yearInWords } from '@/sheet/parts';
import { useWords } from '@/store/preferences';

interface Props {
  periods: Periods;
  onChange: (year: number) => void;
}

/** The year that the sheet rings. */
export function YearStepper({ periods, onChange }: Props) {
  const t = useWords();
  const { year } = periods.year;
  const { birthYear: first, cycles } = periods.luck;
  const last = cycles.at(-1)!.startYear + 9;
  const { back, on } = t.sheet.yearSteps;
  return (
    <Row spread wrap>
      <Text variant="strong">{t.sheet.year}</Text>
      <Row>
        <IconButton repeats icon="remove" label={back} disabled={year <= first} onPress={() => onChange(year - 1)} />
        <Text variant="heading" dense aria-live="polite" testID="sheet-year">
          {yearInWords(t, periods.year)}
        </Text>
        <IconButton repeats icon="add" label={on} disabled={year >= last} onPress={() => onChange(year + 1)} />
      </Row>
    </Row>
  );
}
