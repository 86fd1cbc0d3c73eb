import { wholeSchool } from '@saju/engine';
import { twoDigits } from '@saju/intake/typed';
import type { Client } from '@saju/records';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { LATE_RAT_HOUR, namedHourBounds } from '@/lib/forms/birth-steps';
import { useWords } from '@/store/preferences';

export const spanOf = (namedHour: number) => namedHourBounds(namedHour).map(twoDigits).join('–');

interface Props {
  chosen: number | null;
  school: Client['school'];
  onPick: (namedHour: number) => void;
  onClose: () => void;
}

export function NamedHourDrawer({ chosen, school, onPick, onClose }: Props) {
  const t = useWords();
  return (
    <Drawer title={t.form.namedHour} onClose={onClose}>
      <Scroll style={{ gap: 0 }}>
        {t.vocabulary.namedHours.map((name, hour) => (
          <MenuRow
            key={name}
            title={`${name} · ${spanOf(hour)}`}
            detail={hour === LATE_RAT_HOUR ? t.form.lateRatDay[wholeSchool(school).ratHour] : undefined}
            selected={hour === chosen}
            onPress={() => {
              onClose();
              onPick(hour);
            }}
          />
        ))}
      </Scroll>
    </Drawer>
  );
}
