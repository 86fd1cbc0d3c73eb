import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import type { Words } from '@/lib/i18n';
import { type Period, periodsOffered } from '@/lib/search/period';
import { useToday } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import type { Chips } from '@/store/search/search';

const GENDERS = ['M', 'F'] as const;

const periodName = (t: Words, period?: Period) =>
  !period ? t.search.anyTime : 'year' in period ? t.search.year(period.year) : t.search.months(period.months);

export function SearchChips({ chips, onChange }: { chips: Chips; onChange: (chips: Chips) => void }) {
  const t = useWords();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const chosen = periodName(t, chips.period);
  const choose = (period?: Period) => {
    setChoosing(false);
    onChange({ ...chips, period });
  };
  return (
    <>
      <ChipRow>
        {GENDERS.map((gender) => (
          <Chip
            key={gender}
            toggles
            label={t.chart.genders[gender]}
            selected={gender === chips.gender}
            onPress={() => onChange({ ...chips, gender: gender === chips.gender ? undefined : gender })}
          />
        ))}
        <Chip opens label={chosen} selected={chips.period !== undefined} onPress={() => setChoosing(true)} />
      </ChipRow>
      {choosing && (
        <Drawer title={t.search.period} onClose={() => setChoosing(false)}>
          <Scroll style={{ gap: 0 }}>
            {[undefined, ...periodsOffered(today)].map((period) => {
              const name = periodName(t, period);
              return <MenuRow key={name} title={name} selected={name === chosen} onPress={() => choose(period)} />;
            })}
          </Scroll>
        </Drawer>
      )}
    </>
  );
}
