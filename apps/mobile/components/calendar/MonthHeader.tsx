import { type CalendarDay, FIRST_YEAR, LAST_YEAR } from '@saju/engine';
import { useState } from 'react';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Panel } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { Icon } from '@/components/ui/Icon';
import { tidy, twoDigits } from '@saju/intake/typed';
import { showMonth } from '@/store/calendar/calendar';
import { useWords } from '@/store/preferences';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const inRange = (year: number) => Number.isInteger(year) && year >= FIRST_YEAR && year <= LAST_YEAR;
const goTo = (year: number, month: number) => showMonth(`${year}-${twoDigits(month)}`);

function JumpDrawer({ from, onClose }: { from: number; onClose: () => void }) {
  const t = useWords();
  const [typed, setTyped] = useState(String(from));
  const year = Number(tidy(typed).replace(/년$/, ''));
  const [tried, setTried] = useState(false);
  const jump = (month: number) => {
    if (!inRange(year)) return setTried(true);
    goTo(year, month);
    onClose();
  };
  return (
    <Drawer title={t.calendar.jump} onClose={onClose}>
      <Scroll>
        <TextField
          label={t.calendar.year}
          inputMode="numeric"
          selectTextOnFocus
          text={typed}
          onChangeText={setTyped}
          error={tried && !inRange(year) ? t.calendar.badYear : undefined}
        />
        <Row wrap>
          {MONTHS.map((month) => (
            <Chip key={month} label={t.common.monthName(month)} onPress={() => jump(month)} />
          ))}
        </Row>
      </Scroll>
    </Drawer>
  );
}

/** The month, the ways to another, and the year and month pillars. */
export function MonthHeader({
  year,
  month,
  pillars,
}: {
  year: number;
  month: number;
  pillars: CalendarDay['pillars'];
}) {
  const t = useWords();
  const [jumping, setJumping] = useState(false);
  const step = (by: number) => {
    const months = year * 12 + month - 1 + by;
    const to = Math.floor(months / 12);
    return { repeats: true, disabled: !inRange(to), onPress: () => goTo(to, (months % 12) + 1) };
  };
  return (
    <Panel testID="month-header" style={{ paddingHorizontal: 12, paddingTop: 8, gap: 4 }}>
      <Row spread>
        <IconButton icon="chevron-back" label={t.calendar.previous} {...step(-1)} />
        <Touchable
          aria-label={`${t.calendar.jump}: ${t.calendar.month(year, month)}`}
          onPress={() => setJumping(true)}
          style={{ flexShrink: 1, justifyContent: 'center' }}
        >
          <Row gap="xs">
            <Text variant="title" center dense>
              {t.calendar.month(year, month)}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Row>
        </Touchable>
        <IconButton icon="chevron-forward" label={t.calendar.next} {...step(1)} />
      </Row>
      <Row wrap gap="lg" style={{ justifyContent: 'center', rowGap: 4 }}>
        {(['month', 'year'] as const).map((position) => (
          <Row key={position}>
            <Text variant="caption" tone="secondary" dense>
              {t.vocabulary.pillars[position]}
            </Text>
            <PillarTiles across position={position} pillar={pillars[position]} size={30} />
          </Row>
        ))}
      </Row>
      {jumping && <JumpDrawer from={year} onClose={() => setJumping(false)} />}
    </Panel>
  );
}
