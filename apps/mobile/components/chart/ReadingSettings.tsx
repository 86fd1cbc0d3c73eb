import { wholeSchool } from '@saju/engine';
import { useState } from 'react';
import { SchoolDrawer } from '@/components/school/SchoolDrawer';
import { ListCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Opened } from '@/components/ui/Scroll';
import { Toggle } from '@/components/ui/Toggle';
import { schoolName } from '@/lib/chart/school';
import { usePreferences, useWords } from '@/store/preferences';
import { StarsRow } from './StarsRow';
import { Verification, type VerificationProps } from './Verification';

function VerificationMode(props: VerificationProps) {
  const t = useWords();
  const verifying = usePreferences(({ verificationMode }) => verificationMode);
  const [toggled, setToggled] = useState(false);
  const change = (verificationMode: boolean) => {
    setToggled(true);
    usePreferences.setState({ verificationMode });
  };
  return (
    <Opened asked={toggled && verifying}>
      <Toggle variant="heading" label={t.verify.mode} value={verifying} onChange={change} />
      {verifying && <Verification {...props} />}
    </Opened>
  );
}

/** Verification mode, this chart's school, and the stars that show. */
export function ReadingSettings(props: VerificationProps) {
  const t = useWords();
  const [choosing, setChoosing] = useState(false);
  const school = wholeSchool(props.birth.school);
  return (
    <>
      <VerificationMode {...props} />
      <ListCard>
        <MenuRow
          icon="compass-outline"
          title={t.school.title}
          detail={schoolName(t, school) ?? t.school.standard}
          onPress={() => setChoosing(true)}
        />
        <StarsRow />
      </ListCard>
      {choosing && <SchoolDrawer birth={props.birth} onSchool={props.onSchool} onClose={() => setChoosing(false)} />}
    </>
  );
}
