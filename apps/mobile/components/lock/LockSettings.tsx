import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { CAN_LOCK } from '@/lib/platform/device-lock';
import { space } from '@/lib/tokens';
import { useAction } from '@/store/data/action';
import { AWAY_MINUTES, changeLock, useLockSetting } from '@/store/lock/lock';
import { useWords } from '@/store/preferences';

const USUAL_MINUTES = 1;

/** The lock's card in More. */
export function LockSettings() {
  const t = useWords();
  const { awayMinutes } = useLockSetting();
  const [needsPasscode, setNeedsPasscode] = useState(false);
  const change = useAction(async (to: number | null) => {
    const answer = await changeLock(t, to);
    setNeedsPasscode(answer === 'noPasscode' && to !== null);
  });
  if (!CAN_LOCK) return null;
  const problem = needsPasscode ? t.lock.noPasscode : change.problem;
  return (
    <Card style={{ gap: space.sm }}>
      <Toggle
        label={t.lock.title}
        value={awayMinutes !== null}
        onChange={(on) => change.run(on ? USUAL_MINUTES : null)}
      />
      <Text variant="detail" tone="secondary">
        {t.lock.about}
      </Text>
      {awayMinutes !== null && (
        <ChipChoice
          label={t.lock.away}
          values={AWAY_MINUTES}
          labelOf={t.lock.minutes}
          chosen={awayMinutes}
          onChoose={change.run}
        />
      )}
      {problem && <Notice kind="error" text={problem} />}
    </Card>
  );
}
