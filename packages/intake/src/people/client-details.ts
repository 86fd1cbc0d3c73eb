// What a client's rows give besides the birth and the visits. No cell is dropped.
import { TEXT_LIMITS } from '@saju/records';
import { oneLine, parsePillar, phoneOf } from '../tables/cell-values';
import { fits, linesOf, type RowInHand, within, withLines } from '../tables/read-rows';
import { splitTags } from '../typed';
import type { Field, ReadClient } from './types';

type Details = Pick<ReadClient, 'phone' | 'memo' | 'place' | 'dayPillar' | 'standingNote'>;

export const NO_DETAILS: Details = { phone: '', memo: '', place: null, standingNote: '' };

export const phoneDigits = (text = '') => phoneOf(oneLine(text)).replace(/\D/g, '');

/** What earlier rows gave stands. What differs from it, or does not fit its field, goes to the standing note. */
export function withDetails(known: Details, row: RowInHand, place: Details['place'], lines: string[]): Details {
  const { fields } = row;
  const phone = phoneOf(oneLine(fields.phone));
  const takesPhone =
    fits(phone, TEXT_LIMITS.phone) && (!known.phone || !phone || phoneDigits(known.phone) === phoneDigits(phone));
  const memo = withLines(known.memo, splitTags(fields.tags ?? ''));
  const takesTags = fits(memo, TEXT_LIMITS.memo);

  const spare: Field[] = ['dayPillar'];
  if (!takesPhone) spare.push('phone');
  if (!takesTags) spare.push('tags');
  if (!place || (known.place && known.place.placeId !== place.placeId)) spare.push('place');
  const standingNote = withLines(known.standingNote, [...lines, ...linesOf(row, spare), ...row.others]);
  return {
    phone: known.phone || (takesPhone ? phone : ''),
    memo: takesTags ? memo : known.memo,
    place: known.place ?? place,
    dayPillar: known.dayPillar ?? parsePillar(fields.dayPillar ?? ''),
    standingNote: within(lines.length > 0 ? 'note' : 'other', standingNote, TEXT_LIMITS.note),
  };
}
