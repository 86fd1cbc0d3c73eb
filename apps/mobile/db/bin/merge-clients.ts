import { BIRTH_COLUMNS, childrenOf, countCodePoints, idOf, TEXT_LIMITS, type Client } from '@saju/records';
import { binRecords } from './bin';
import { editClient, type ClientFields } from '../clients/clients';
import type { Database, Transaction } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { saveFields, saveRecord } from '../writing/saves';
import { childIds, isShown, readRecords } from '../writing/tables';

const CHART = [...BIRTH_COLUMNS, 'timeZone', 'school', 'termChoice', 'gender'] as const;

const joined = (parts: string[], between: string) => [...new Set(parts.filter(Boolean))].join(between);
const fits = (text: string, limit: number) => countCodePoints(text) <= limit;

/** Both clients' texts. What would pass its field's limit goes into the standing note, and past that into `overflow`. */
function mergedTexts(keep: Client, other: Client) {
  const phone = joined([keep.phone, other.phone], ', ');
  const memo = joined(
    [keep.memo, other.memo].flatMap((tags) => tags.split('\n')),
    '\n',
  );
  const [phoneFits, memoFits] = [fits(phone, TEXT_LIMITS.phone), fits(memo, TEXT_LIMITS.memo)];
  const spilled = joined(
    [other.name === keep.name ? '' : other.name, phoneFits ? '' : other.phone, memoFits ? '' : other.memo],
    '\n',
  );
  const standingNote = joined([keep.standingNote, other.standingNote, spilled], '\n\n');
  const noteFits = fits(standingNote, TEXT_LIMITS.note);
  return {
    fields: { ...(phoneFits && { phone }), ...(memoFits && { memo }), ...(noteFits && { standingNote }) },
    overflow: noteFits ? [] : [other.standingNote, spilled].filter(Boolean),
  };
}

async function handOver(tx: Transaction, from: string, clientId: string) {
  for (const child of childrenOf('client')) {
    const ids = await childIds(tx, child, [from]);
    if (child.kind === 'session' || child.kind === 'rival') {
      await saveFields(
        tx,
        child.kind,
        ids.map((id) => ({ id, fields: { clientId } })),
      );
      continue;
    }
    const own = new Set(await childIds(tx, child, [clientId]));
    for (const { groupId, relation } of await readRecords(tx, 'member', ids)) {
      const fields = { groupId, clientId, relation };
      const id = idOf('member', fields);
      if (!own.has(id)) await saveRecord(tx, 'member', { id, fields });
    }
  }
  // The draft of the other's standing note stays with it, in the bin.
  if (
    await tx.run('UPDATE drafts SET clientId = $clientId WHERE clientId = $from AND id <> $from', { from, clientId })
  ) {
    tx.changed('draft');
  }
}

/** Makes two clients one, with the chart of `birthOfId` and all the sessions, texts and groups of both. The other goes to the bin. */
export function mergeClients(db: Database, ids: { keepId: string; otherId: string; birthOfId: string }): Promise<void> {
  return db.write('save', async (tx) => {
    const [[keep], [other]] = [
      await readRecords(tx, 'client', [ids.keepId]),
      await readRecords(tx, 'client', [ids.otherId]),
    ];
    if (!isShown(keep) || !isShown(other) || keep.id === other.id) throw new DbFailure('gone');
    const chart: ClientFields =
      ids.birthOfId === other.id ? Object.fromEntries(CHART.map((column) => [column, other[column]])) : {};
    const { fields, overflow } = mergedTexts(keep, other);
    await editClient(tx, keep.id, { ...chart, ...fields });
    // Were another device to merge the two the other way round, this keeps both from staying in the bin.
    await saveRecord(tx, 'client', { id: keep.id, fields: {}, reaffirms: 'name' });
    for (const standingNote of overflow) {
      await saveRecord(tx, 'rival', { id: tx.newId(), fields: { clientId: keep.id, lost: { standingNote } } });
    }
    await handOver(tx, other.id, keep.id);
    await binRecords(tx, 'client', [other.id]);
  });
}
