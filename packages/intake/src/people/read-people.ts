// Who each row of a list is about.
import { isUnknown, oneLine } from '../tables/cell-values';
import { readHeader } from '../tables/headers';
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

/** 배우자 for the person whose names stand under "배우자 이름". */
export const labelOf = ({ columns }: Table) =>
  readHeader(columns.find(({ field }) => field === 'name')?.header ?? '').label;

const GENDER_BY_LABEL: [string, RegExp][] = [
  ['M', /^(남|남자|남편|신랑|부|아버지|husband|groom)$/],
  ['F', /^(여|여자|아내|부인|처|신부|모|어머니|wife|bride)$/],
];

/** A further visit under a client: it has no birth date, and says nothing of anybody else. */
function continues({ fields, source }: RowInHand, above: RowInHand): boolean {
  const isAdjacent = source.number === above.source.number + 1;
  if (hasBirthDate(fields) || !(fields.visitDate || (isAdjacent && (fields.note || fields.topic)))) return false;
  const agrees = (field: keyof Fields) => !fields[field] || fields[field] === above.fields[field];
  return IDENTITY_MEANINGS.every(agrees) && (!!fields.name || agrees('phone'));
}

/** The reader of one table's people. It must be given the rows in their order. */
export function personReader(table: Table, asksTime: boolean): (row: RowInHand) => PersonInRow {
  const readBirth = birthReader(table);
  const label = labelOf(table);
  const gender = GENDER_BY_LABEL.find(([, labels]) => labels.test(label))?.[0];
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
    if (asksTime && (fields.birthTime || fields.visitTime)) row.ask('timeColumn', 'eitherTime');
    const { unused, ...birth } = readBirth(row);
    return {
      person: { name, ...birth },
      place: isUnknown(fields.place) ? null : readPlace(fields.place),
      lines: linesOf(row, [...unused, 'clientNumber']),
    };
  };
}
