// A row may hold several people or several visits. Each begins at a column of names or of visit dates: its anchor.
import { type Header, headerMeanings } from './headers';
import { DATE_MEANINGS, isOfVisit, type Meaning } from './meanings';

export interface NamedColumn extends Header {
  at: number;
  text: string;
}

const meaningOf = ({ matches }: Header): Meaning | undefined => matches[0]?.meaning;
const isBirthDate = (column: Header) => DATE_MEANINGS.some((meaning) => meaning === meaningOf(column));

/** Labels that the first person or visit may have, or go without. */
const FIRST = /^(|1|본인|self|첫|최초|최근|최종|마지막|first|last|latest)$/;

/** The index of the column's anchor: by its label, by its turn among its like, or else the nearest on its left. */
function anchorOf(column: NamedColumn, anchors: NamedColumn[], all: NamedColumn[]): number {
  if (anchors.includes(column)) return anchors.indexOf(column);
  const { label } = column;
  const named = label ? anchors.findIndex((anchor) => anchor.label === label) : -1;
  if (named >= 0 || !FIRST.test(label)) return named;
  // An anchor whose other columns have its label takes no column that lacks it.
  const open = anchors.filter((each) => !each.label || all.filter((other) => other.label === each.label).length === 1);
  const alike = all.filter(
    (other) => other.label === label && (meaningOf(other) ?? other.text) === (meaningOf(column) ?? column.text),
  );
  const anchor =
    alike.length === open.length ? open[alike.indexOf(column)] : open.filter(({ at }) => at < column.at).pop();
  return anchor ? anchors.indexOf(anchor) : 0;
}

/** A name begins a person only if a birth date goes with it. */
function peopleIn(columns: NamedColumn[]): NamedColumn[] {
  const names = columns.filter((column) => meaningOf(column) === 'name');
  const dates = columns.filter(isBirthDate);
  const unlabelled = dates.filter(({ label }) => !label).map(meaningOf);
  const isRepeated = new Set(unlabelled).size < unlabelled.length;
  const owners = dates.map((date) =>
    date.label || isRepeated ? anchorOf(date, names, columns) : names.findIndex(({ label }) => FIRST.test(label)),
  );
  const people = names.filter((_, index) => owners.includes(index));
  return people.length > 0 ? people : names.slice(0, 1);
}

const SURE_VISIT = headerMeanings('visit')[0]?.rank;

/** A request's date or a plain 날짜 is a visit's only where there is no surer one. */
function visitsIn(columns: NamedColumn[]): NamedColumn[] {
  const dates = columns.filter((column) => meaningOf(column) === 'visitDate');
  const rankOf = ({ label, matches }: Header) => (label ? SURE_VISIT : matches[0]?.rank) ?? 0;
  const surest = Math.min(...dates.map(rankOf));
  return dates.filter((date) => rankOf(date) === surest);
}

/** For each column, which person or visit it is of, counted from 0. It is -1 for somebody who is not in the row. */
export function partsOf(columns: NamedColumn[]): { part: number; ofVisit: boolean }[] {
  const visits = visitsIn(columns);
  const isAmongVisits = ({ at, label, text }: NamedColumn) =>
    visits.length > 1 &&
    at > visits[0]!.at &&
    (label ? visits.some((visit) => visit.label === label) : columns.some((o) => o.at !== at && o.text === text));
  const ofVisits = columns.filter((column) => {
    const meaning = meaningOf(column);
    return meaning ? isOfVisit(meaning) || (meaning === 'birthTime' && isAmongVisits(column)) : isAmongVisits(column);
  });
  const ofPeople = columns.filter((column) => !ofVisits.includes(column));
  const people = peopleIn(ofPeople);
  return columns.map((column) => {
    const ofVisit = ofVisits.includes(column);
    return { ofVisit, part: ofVisit ? anchorOf(column, visits, ofVisits) : anchorOf(column, people, ofPeople) };
  });
}
