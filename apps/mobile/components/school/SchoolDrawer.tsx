import { type Birth, calculateChart, differingPositions, type School, wholeSchool } from '@saju/engine';
import { useState } from 'react';
import { MiniChart } from '@/components/chart/MiniChart';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerFooter } from '@/components/ui/DrawerFooter';
import { Scroll } from '@/components/ui/Scroll';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/store/data/action';
import { useWords } from '@/store/preferences';
import { SchoolChoices } from './SchoolChoices';

interface Props {
  birth: Birth;
  onSchool: (school: School) => unknown;
  onClose: () => void;
}

/** One chart's school, with the pillars that it would give in view. */
export function SchoolDrawer({ birth, onSchool, onClose }: Props) {
  const t = useWords();
  const [school, setSchool] = useState(wholeSchool(birth.school));
  const { pillars } = calculateChart({ ...birth, school });
  const { run, busy, problem } = useAction(async () => {
    await onSchool(school);
    onClose();
  });
  return (
    <Drawer tall title={t.school.title} onClose={onClose}>
      <Scroll>
        <Text tone="secondary">{t.school.forClient}</Text>
        <SchoolChoices school={school} onChange={setSchool} />
      </Scroll>
      <DrawerFooter problem={problem}>
        <Row gap="lg">
          <MiniChart
            testID="school-preview"
            pillars={pillars}
            size={28}
            marked={differingPositions(calculateChart(birth).pillars, pillars)}
          />
          <Button fill label={t.common.save} onPress={run} busy={busy} />
        </Row>
      </DrawerFooter>
    </Drawer>
  );
}
