import { countCodePoints, TEXT_LIMITS, type Client } from '@saju/records';
import { birthBeside } from '@/lib/chart/birth-beside';
import { phoneParts } from '@/lib/chart/phone-numbers';
import { dotted } from '@/lib/format';
import { wordsIn, type Words } from '@/lib/i18n';
import { dialled, numbersIn } from '@/lib/search/phone';
import { binRecords } from '../writing/binning';
import { CHART_INPUTS, type ClientFields, editClient } from '../clients/clients';
import type { Database } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { saveRecord } from '../writing/saves';
import { isShown, readRecords } from '../writing/tables';
import { handOver } from './hand-over';

const joined = (parts: (string | false)[], between: string) => [...new Set(parts.filter(Boolean))].join(between);
const fits = (text: string, limit: number) => countCodePoints(text) <= limit;

/** The numbers and remarks of `phone` that `known` lacks, however each spells them. */
function furtherPhone(phone: string, known: string): string {
  const [parts, numbers] = [phoneParts(phone), numbersIn(known)];
  const further = parts.filter(({ text, dial }) => !(dial ? numbers.includes(dialled(dial)) : known.includes(text)));
  return further.length === parts.length ? phone : further.map(({ text }) => text).join(' ');
}

/** The `unchosen` birth, unless it is the same. */
function birthLine(t: Words, unchosen: Client, chosen: Client): string | false {
  const inWords = (one: Client, other: Client) => dotted(birthBeside(t, one, other), t.chart.genders[one.gender]);
  const birth = inWords(unchosen, chosen);
  return birth !== inWords(chosen, unchosen) && `${t.takingBack.mergedLabels.birth}: ${birth}`;
}

/**
 * Both clients' texts. What has no room in its field goes into the standing note, and past that into `overflow`.
 * Each such line begins with a label, so that none is taken for a life event.
 */
function mergedTexts(t: Words, keep: Client, other: Client, birth: string | false) {
  const labels = t.takingBack.mergedLabels;
  const phone = joined([keep.phone, furtherPhone(other.phone, keep.phone)], ', ');
  const memo = joined(`${keep.memo}\n${other.memo}`.split('\n'), '\n');
  const [phoneFits, memoFits] = [fits(phone, TEXT_LIMITS.phone), fits(memo, TEXT_LIMITS.memo)];
  const spilled = joined(
    [
      other.name !== keep.name && `${labels.name}: ${other.name}`,
      birth,
      !phoneFits && `${labels.phone}: ${other.phone}`,
      !memoFits && `${labels.memo}: ${other.memo.replaceAll('\n', ', ')}`,
    ],
    '\n',
  );
  const standingNote = joined([keep.standingNote, other.standingNote, spilled], '\n\n');
  const noteFits = fits(standingNote, TEXT_LIMITS.note);
  return {
    fields: { ...(phoneFits && { phone }), ...(memoFits && { memo }), ...(noteFits && { standingNote }) },
    overflow: noteFits ? [] : [other.standingNote, spilled].filter(Boolean),
  };
}

/** Makes two clients one, with the chart of `birthOfId` and all the sessions, texts and groups of both. The other goes to the bin. */
export function mergeClients(
  db: Database,
  ids: { keepId: string; otherId: string; birthOfId: string },
  t = wordsIn('ko'),
): Promise<void> {
  return db.write('save', async (tx) => {
    const [[keep], [other]] = [
      await readRecords(tx, 'client', [ids.keepId]),
      await readRecords(tx, 'client', [ids.otherId]),
    ];
    if (!isShown(keep) || !isShown(other) || keep.id === other.id) throw new DbFailure('gone');
    const [chosen, unchosen] = ids.birthOfId === other.id ? [other, keep] : [keep, other];
    const chart: ClientFields = Object.fromEntries(CHART_INPUTS.map((column) => [column, other[column]]));
    const { fields, overflow } = mergedTexts(t, keep, other, birthLine(t, unchosen, chosen));
    await editClient(tx, keep.id, { ...(chosen === other && chart), ...fields });
    for (const standingNote of overflow) {
      await saveRecord(tx, 'rival', { id: tx.newId(), fields: { clientId: keep.id, lost: { standingNote } } });
    }
    await handOver(tx, other.id, keep.id);
    await binRecords(tx, 'client', [other.id], keep.id);
  });
}
