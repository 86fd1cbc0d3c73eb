import { useState } from 'react';
import { ChartPair } from '@/components/chart/ChartPair';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerFooter } from '@/components/ui/DrawerFooter';
import { Column } from '@/components/ui/Flex';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { type DoubtfulBirth, useLunarCheck, useLunarCheckDue } from '@/store/chart-form/lunar-check';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';

function BothReadings({ birth, onTurn }: { birth: DoubtfulBirth; onTurn: (birth: DoubtfulBirth) => void }) {
  const t = useWords();
  const { name, written, calendarInput, readings } = birth;
  const titled = (calendar: typeof calendarInput) => ({
    testID: `if-${calendar}`,
    title: `${t.lunarCheck.readings[calendar]}\n${t.chart.solar} ${readings[calendar].solarBirthDate}`,
    pillars: readings[calendar].pillars,
  });
  const isLunar = calendarInput === 'lunar';
  return (
    <Column testID="doubtful-birth" gap="sm" style={{ paddingVertical: space.md }}>
      <Text variant="strong">{dotted(name, `${t.chart[calendarInput]} ${written}`)}</Text>
      <ChartPair charts={[titled('lunar'), titled('solar')]} />
      <Button
        kind={isLunar ? 'secondary' : 'quiet'}
        label={isLunar ? t.lunarCheck.wasSolar : t.lunarCheck.undo}
        onPress={() => onTurn(birth)}
      />
    </Column>
  );
}

function Births({ onClose }: { onClose: () => void }) {
  const t = useWords();
  const { births, turn, end } = useLunarCheck();
  const turning = useAction(turn);
  const ending = useAction(end);
  return (
    <Drawer tall title={t.lunarCheck.title} onClose={onClose}>
      <List
        items={births}
        header={<Text tone="secondary">{t.lunarCheck.detail}</Text>}
        row={(birth) => <BothReadings birth={birth} onTurn={turning.run} />}
      />
      <DrawerFooter problem={turning.problem ?? ending.problem}>
        <Button label={t.lunarCheck.done} onPress={ending.run} />
      </DrawerFooter>
    </Drawer>
  );
}

/** Offered after the upgrade from 2.0.0, until the practitioner says that it is done. */
export function LunarCheck() {
  const t = useWords();
  const [open, setOpen] = useState(false);
  if (!useLunarCheckDue()) return null;
  return (
    <>
      <Notice kind="caution" text={t.lunarCheck.offer}>
        <Button kind="quiet" label={t.lunarCheck.title} onPress={() => setOpen(true)} />
      </Notice>
      {open && <Births onClose={() => setOpen(false)} />}
    </>
  );
}
