// Who each row of a list is about.
import { isUnknown, oneLine } from '../tables/cell-values';
import { genderOfLabel, labelOf } from '../tables/headers';
import { DATE_MEANINGS, IDENTITY_MEANINGS } from '../tables/meanings';
import { linesOf, type RowInHand } from '../tables/read-rows';
import { birthReader, checkedName, readPlace } from './read-birth';
import type { Fields, Person, ReadClient, Table } from './types';

export interface PersonInRow {
  person: Person & Pick<ReadClient, 'calendarInput'>;
  place: ReadClient['place'];
  /** For the standing note. */
  lines: string[];
}

export const fullName = ({ name = '', surname = '' }: Fields) =>
  oneLine(/[a-z]/i.test(surname) ? `${name} ${surname}` : name && surname + name);

export const hasBirthDate = (fields: Fields) => DATE_MEANINGS.some((field) => fields[field]);

/** A further visit under a client: it has no birth date, and says nothing of anybody else. */
function continues({ fields, source }: RowInHand, above: RowInHand): boolean {
  const isAdjacent = source.number === above.source.number + 1;
  if (hasBirthDate(fields) || !(fields.visitDate || (isAdjacent && (fields.note || fields.topic)))) return false;
  const agrees = (field: keyof Fields) => !fields[field] || fields[field] === above.fields[field];
  return IDENTITY_MEANINGS.every(agrees) && (!!fields.name || agrees('phone'));
}

/**
 * The reader of one table's people. It must be given the rows in their order. It gives nothing for a visit with a name
 * and no birth, as a diary has for a client who comes back.
 */
export function personReader(table: Table, asksTime: boolean): (row: RowInHand) => PersonInRow | undefined {
  const readBirth = birthReader(table);
  const gender = genderOfLabel(labelOf(table.columns));
  let above: RowInHand | undefined;
  return (row) => {
    const { fields } = row;
    if (above && continues(row, above)) {
      for (const field of IDENTITY_MEANINGS) if (field in above.fields) fields[field] = above.fields[field];
      fields.phone ||= above.fields.phone;
    }
    above = row;
    if (gender) fields.gender ||= gender;

    const name = checkedName(fullName(fields));
    const saysBirth = hasBirthDate(fields) || fields.year || fields.month || fields.birthTime;
    if (fields.visitDate && !saysBirth) return undefined;
    if (asksTime && (fields.birthTime || fields.visitTime)) row.ask('timeColumn', 'eitherTime');
    const { unused, ...birth } = readBirth(row);
    return {
      person: { name, ...birth },
      place: isUnknown(fields.place) ? null : readPlace(fields.place),
      lines: linesOf(row, [...unused, 'clientNumber']),
    };
  };
}
