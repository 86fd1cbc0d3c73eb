import { CORRECTIONS, RAT_HOURS, type School, STARTING_AGES } from '@saju/engine';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/MenuRow';
import { SCHOOL_PARTS } from '@/lib/chart/school';
import { useWords } from '@/store/preferences';

const OPTIONS = { correction: CORRECTIONS, ratHour: RAT_HOURS, startingAge: STARTING_AGES };

/** The three rules of a school, each with its alternatives. */
export function SchoolChoices({ school, onChange }: { school: School; onChange: (school: School) => void }) {
  const t = useWords();
  return SCHOOL_PARTS.map((part) => (
    <View key={part}>
      <SectionTitle title={t.school.parts[part]} />
      <View role="radiogroup" aria-label={t.school.parts[part]}>
        {OPTIONS[part].map((option) => (
          <MenuRow
            key={option}
            title={t.school.names[option]}
            detail={t.school.rules[option]}
            selected={school[part] === option}
            onPress={() => onChange({ ...school, [part]: option })}
          />
        ))}
      </View>
    </View>
  ));
}
