// What must exist once all phones have synced, worked out from the ledger alone. Each check names its promises.
import { chartFieldsOf, NO_CLIENT } from '@saju/records';
import { birthText, tokensIn } from './ledger';
import { rivalText, TEXTS } from './phone-in-use';

const KEPT = ['birth', 'phone', ...TEXTS];

const idsIn = (families) => new Set(families.flatMap(({ ids }) => ids));
const byId = ({ client, session, group, phrase, reminder }) =>
  new Map([...client, ...session, ...group, ...phrase, ...reminder].map((record) => [record.id, record]));

/** Records that were deleted, or that may have been, after thirty days in the bin or with a client. */
function mayBeGone({ ledger, monthPassed }) {
  const gone = idsIn([...ledger.deletions, ...(monthPassed ? ledger.binnings : [])]);
  return (id) => gone.has(id);
}

/** 1 to 3: a field ends as the newest of the values that nobody wrote over, whatever happened to other fields. */
function checkFields({ contents, ledger }) {
  const records = byId(contents);
  let hasConflict = ledger.merged.size > 0;
  for (const [key, writes] of ledger.writes) {
    const [id, field] = key.split(' ');
    hasConflict ||=
      KEPT.includes(field) && writes.some(({ over }, index) => index > 0 && over !== writes[index - 1].value);
    const record = records.get(id);
    if (!record || ledger.merged.size > 0) continue;
    const tips = writes.filter(({ value }) => !writes.some(({ over }) => over === value));
    const newest = tips.filter(({ updatedAt }) => tips.every((tip) => tip.updatedAt <= updatedAt));
    // Sync's own changes to a record move its `updatedAt` on, by which the ledger tells the newest.
    const winners = ledger.binnings.length + ledger.deletions.length > 0 ? tips : newest;
    expect(winners.map(({ value }) => value)).toContain(field === 'birth' ? birthText(record) : record[field]);
  }
  if (hasConflict || ledger.binnings.length + ledger.deletions.length > 0) return;
  expect([...contents.rival, ...[...records.values()].filter(({ conflictCopy }) => conflictCopy)]).toEqual([]);
}

/** 2, 7 and 8: each value that nobody knowingly replaced or deleted can be read on some screen. */
function checkNothingLost(outcome) {
  const { contents, ledger, orphans, monthPassed } = outcome;
  const isHoused = ({ clientId }) => contents.client.some(({ id }) => id === clientId);
  const shown = tokensIn(
    contents.client.map((client) => [client.memo, client.standingNote, client.phone, birthText(client)]),
    contents.session.filter(isHoused).map(({ topic, note }) => [topic, note]),
    contents.rival.filter(isHoused).map(rivalText),
    [...contents.phrase, ...orphans].map(({ text }) => text),
  );
  const expired = monthPassed ? ledger.binnings.flatMap(({ tokens }) => tokens) : [];
  const isGone = mayBeGone(outcome);
  // A birth or a phone number goes with its client, or with the one that she became.
  const others = [...ledger.writes].flatMap(([key, writes]) => {
    const [id, field] = key.split(' ');
    const hasGone = isGone(id) || (ledger.merged.has(id) && [...ledger.grown].some(isGone));
    return ['birth', 'phone'].includes(field) && !hasGone ? writes.map(({ value }) => value) : [];
  });
  const saved = tokensIn([...ledger.homes.keys()], others);
  expect(
    saved.filter((token) => !ledger.dropped.has(token) && !expired.includes(token) && !shown.includes(token)),
  ).toEqual([]);
}

/** 4: every birth and follow-up is one that was entered, and the pillars are those of the birth and school. */
function checkNothingInvented({ contents: { client, session }, ledger, onServer }) {
  const births = [...ledger.writes.values()].flat().map(({ value }) => value);
  for (const record of client) expect(births).toContain(birthText(record));
  for (const { followUp, followUpDone } of session)
    expect([...ledger.followUps]).toContain(`${followUp} ${followUpDone}`);
  const served = onServer
    .filter(({ kind, record }) => kind === 'client' && !record.deletedAt)
    .map(({ record }) => record);
  for (const record of [...client, ...served]) expect(record.pillars).toEqual(chartFieldsOf(record).pillars);
}

/** 6 and 7: what was deleted is gone, records of an unknown kind included, and all else exists. */
function checkDeletions(outcome) {
  const { contents, ledger, orphans, monthPassed, isPlain } = outcome;
  const records = byId(contents);
  expect([...idsIn(ledger.deletions)].filter((id) => records.has(id))).toEqual([]);
  const isGone = mayBeGone(outcome);
  const mustExist = (id) => !isGone(id) && !(monthPassed && ledger.binnings.length > 0);
  expect([...ledger.made].filter((id) => mustExist(id) && !records.has(id))).toEqual([]);
  for (const { text } of contents.reminder) expect(text).toBe('전화하기');

  if (!isPlain) return;
  expect(orphans.filter(({ name }) => !name)).toEqual([]);
  if (ledger.deletions.length !== 1 || monthPassed) return;
  // A text that the deleter saw only in a conflict copy may be kept again, from the session that it was written in.
  const keptApart = contents.session.filter(({ clientId }) => clientId === NO_CLIENT);
  const seen = ledger.deletions[0].tokens.filter((token) => !ledger.seenInCopies.has(token));
  expect(tokensIn(keptApart.map(({ topic, note }) => [topic, note])).filter((token) => seen.includes(token))).toEqual(
    [],
  );
}

/** 8: the bin hides no text that was not seen going in, and gives up nothing without one. */
function checkBin({ contents, ledger, isPlain }) {
  const records = byId(contents);
  const replacedBy = (token) => [...ledger.writes.values()].flat().filter(({ over }) => over === token);
  for (const [id, record] of records) {
    const binnings = ledger.binnings.filter((binning) => binning.id === id);
    const children = [...contents.session, ...contents.rival, ...contents.reminder].filter(
      ({ clientId }) => clientId === id,
    );
    if (record.binnedAt && record.mergedInto) {
      if (records.has(record.mergedInto) && isPlain) expect(children).toEqual([]);
    } else if (record.binnedAt) {
      const texts = [record, ...children].flatMap((each) => TEXTS.map((field) => (each.lost ?? each)[field]));
      const seen = binnings.flatMap(({ tokens }) => tokens);
      expect(tokensIn(texts).filter((token) => !seen.includes(token))).toEqual([]);
    } else if (binnings.length > 0 && !ledger.restored.has(id) && !ledger.grown.has(id)) {
      const written = [...ledger.homes].flatMap(([text, ids]) => (ids.includes(id) ? tokensIn(text) : []));
      const sawAll = ({ tokens }) => {
        const isKnown = (token) => tokens.includes(token) || replacedBy(token).some(({ value }) => isKnown(value));
        return written.every(isKnown);
      };
      const isMergedOnly = ledger.merged.has(id) && binnings.length === 1;
      if (isPlain) expect({ id, cameOut: !isMergedOnly && !binnings.every(sawAll) }).toEqual({ id, cameOut: true });
    }
  }
}

export function checkPromises(outcome) {
  for (const check of [checkFields, checkNothingLost, checkNothingInvented, checkDeletions, checkBin]) check(outcome);
}
