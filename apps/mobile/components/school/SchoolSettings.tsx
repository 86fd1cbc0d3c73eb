import { wholeSchool } from '@saju/engine';
import { useState } from 'react';
import { StarsRow } from '@/components/chart/StarsRow';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerFooter } from '@/components/ui/DrawerFooter';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { schoolName, storedSchool } from '@/lib/chart/school';
import { useAction } from '@/store/data/action';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { useChangeProfile } from '@/store/account/profile';
import { type SchoolEffect, useSchoolForAll } from '@/store/school/school';
import { SchoolChoices } from './SchoolChoices';
import { SchoolOffer } from './SchoolOffer';

function DefaultSchoolDrawer({ onClose }: { onClose: () => void }) {
  const t = useWords();
  const changeProfile = useChangeProfile();
  const { effectOf } = useSchoolForAll();
  const [school, setSchool] = useState(wholeSchool(useProfile().defaultSchool));
  const [effect, setEffect] = useState<SchoolEffect>();
  const defaultSchool = storedSchool(school);
  const { run, busy, problem } = useAction(async () => {
    await changeProfile({ defaultSchool });
    const found = await effectOf(defaultSchool);
    if (found.ids.length > 0) setEffect(found);
    else onClose();
  });
  return (
    <Drawer tall title={t.school.title} onClose={onClose}>
      {effect ? (
        <SchoolOffer school={defaultSchool} effect={effect} onDone={onClose} />
      ) : (
        <>
          <Scroll>
            <Text tone="secondary">{t.school.forNew}</Text>
            <SchoolChoices school={school} onChange={setSchool} />
          </Scroll>
          <DrawerFooter problem={problem}>
            <Button label={t.common.save} onPress={run} busy={busy} />
          </DrawerFooter>
        </>
      )}
    </Drawer>
  );
}

/** Two rows for a list card: the school of new clients, and the stars that show. */
export function SchoolSettings() {
  const t = useWords();
  const { defaultSchool } = useProfile();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="compass-outline"
        title={t.school.title}
        detail={schoolName(t, defaultSchool) ?? t.school.standard}
        onPress={() => setOpen(true)}
      />
      <Divider />
      <StarsRow />
      {open && <DefaultSchoolDrawer onClose={() => setOpen(false)} />}
    </>
  );
}
