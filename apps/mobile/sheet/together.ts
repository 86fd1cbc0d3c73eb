// The charts of everyone whom a visit was about, and how each two of them meet.
import { pillarHanja } from '@saju/engine';
import { solarText } from '@/lib/chart/birth-text';
import { characterOf, PARTS } from '@/lib/chart/characters';
import { natalHeads } from '@/lib/chart/columns';
import { relationLines } from '@/lib/chart/relations';
import { meetingsOf, otherPillar, type Person } from '@/lib/compare/people';
import { caveatsOf, meetingPlaces } from '@/lib/compare/person-text';
import { dotted } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { across, type Block, gap, grid, INK, line, lines, stack } from './drawing';
import type { Setting } from './formats';
import { section } from './parts';
import { relationRows } from './relations';
import { tile } from './tiles';

const COLUMN = 36;

/** The tiles come first, so that those of one row are level whatever is written under them. */
function smallChart({ t, type }: Setting, person: Person, width: number): Block {
  const { client, label, pillars } = person;
  const heads = natalHeads(t, pillars);
  const quiet = { size: type.small, color: INK.secondary };
  const row = (cell: (head: (typeof heads)[number]) => Block) => stack(across(heads.map(cell), COLUMN), gap(3));
  const otherwise = heads.map(({ position }) => {
    const pillar = otherPillar(person, position);
    return pillar && t.compare.or(pillarHanja(pillar) + t.onSheet.afterPillar[position]);
  });
  return stack(
    row(({ title }) => line(title, { ...quiet, align: 'middle' }, COLUMN - 3)),
    ...PARTS.map((part) =>
      row(({ pillar }) => tile(pillar && characterOf(t, part, pillar[part]), COLUMN - 3, COLUMN - 3)),
    ),
    lines(label, { size: type.body + 1, bold: true }, width),
    lines(dotted(t.shown.genders[client.gender], solarText(t, client)), quiet, width),
    lines(dotted(caveatsOf(t, person), ...otherwise), quiet, width),
    gap(8),
  );
}

/** A row for each two characters that meet, with all their kinds and places. */
function meetingRows(t: Words, one: Person, other: Person) {
  const { dayStems, branches } = meetingsOf(one, other);
  const all = [...(dayStems ? [{ ...dayStems, uncertain: false }] : []), ...branches];
  const sameAs = (hanja: string) =>
    all.filter((meeting) => [...meeting.hanja].sort().join() === [...hanja].sort().join());
  return relationLines(t, all).map(({ hanja, written }) => {
    const places = sameAs(hanja).map(
      (meeting) => meetingPlaces(t, one, other, meeting) + (meeting.uncertain ? ` (${t.compare.uncertain})` : ''),
    );
    return { written, places: dotted(...new Set(places)) };
  });
}

export function togetherSections(setting: Setting, people: Person[]): Block[] {
  const { t, type, room, wide } = setting;
  const perRow = wide ? Math.min(Math.max(people.length, 3), 4) : 2;
  const charts = people.map((person) => smallChart(setting, person, room / perRow - 8));
  const pairs = people.flatMap((one, index) =>
    people.slice(index + 1).flatMap((other) => [
      gap(6),
      {
        ...lines(dotted(one.label, other.label), { size: type.body, bold: true, color: INK.primary }, room),
        heading: true,
      },
      ...relationRows(setting, meetingRows(t, one, other)),
    ]),
  );
  return section(setting, t.onSheet.together, '', [...grid(charts, perRow, room), ...pairs]);
}
