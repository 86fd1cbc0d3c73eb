import { STEM_HANJA, tenGod } from '@saju/engine';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Header';
import { ValueRow } from '@/components/ui/ValueRow';
import { meetingsOf, type Person } from '@/lib/compare/people';
import { BETWEEN, meetingPlaces } from '@/lib/compare/person-text';
import { dotted } from '@/lib/format';
import { useWords } from '@/store/preferences';
import { ElementBalance } from './ElementBalance';

const stemOf = ({ pillars }: Person) => pillars.day.stem;

/** How two charts meet, in names only. */
export function Compatibility({ one, other }: { one: Person; other: Person }) {
  const t = useWords();
  const { gods, relations } = t.vocabulary;
  const { dayStems, branches } = meetingsOf(one, other);
  const godTo = (from: Person, to: Person) => (
    <ValueRow title={t.compare.godTo(from.label, to.label)} value={gods[tenGod(stemOf(to), stemOf(from))]} />
  );
  return (
    <>
      <SectionTitle title={t.compare.dayStems} />
      <ListCard testID="day-stems">
        <ValueRow
          title={dotted(STEM_HANJA[stemOf(one)], STEM_HANJA[stemOf(other)])}
          detail={[one, other].map((person) => `${person.label} ${STEM_HANJA[stemOf(person)]}`).join(BETWEEN)}
          value={dayStems ? relations[dayStems.kind] : t.compare.neither}
        />
        {godTo(one, other)}
        {godTo(other, one)}
      </ListCard>
      <SectionTitle title={t.compare.branches} />
      <ListCard testID="branches">
        {branches.map((meeting) => (
          <ValueRow
            key={meeting.id}
            title={dotted(`${meeting.hanja} ${relations[meeting.kind]}`, meeting.uncertain && t.compare.uncertain)}
            detail={meetingPlaces(t, one, other, meeting)}
          />
        ))}
        {branches.length === 0 && <ValueRow title={t.compare.none} />}
      </ListCard>
      <SectionTitle title={t.compare.elements} />
      <ElementBalance one={one} other={other} />
    </>
  );
}
