/** What was entered on any phone, and over what. Every value is unique, so it can be followed through merges. */
export function createLedger() {
  let count = 0;
  const ledger = {
    /** By `id field`: each value, with the one that was on the screen and the save's time. */
    writes: new Map(),
    /** Values that were on the screen when they were replaced, dismissed or deleted. */
    dropped: new Set(),
    /** Every client, session, group and phrase that was made. */
    made: new Set(),
    /** Each deletion and each move to the bin: the record's `id`, its family's `ids`, and the `tokens` on the screen. */
    deletions: [],
    binnings: [],
    /** By each text, the ids of its record and of that one's client. */
    homes: new Map(),
    /** Records that were taken out of the bin, that took in another's session, and that were merged away. */
    restored: new Set(),
    grown: new Set(),
    merged: new Set(),
    /** Texts that were on the screen in another session than the one they were written in. */
    seenInCopies: new Set(),
    followUps: new Set(['null false']),
    next: () => ++count,
    newText: () => `<${ledger.next()}>`,
    wrote({ id, updatedAt }, field, value, over) {
      if (value === over) return;
      const key = `${id} ${field}`;
      ledger.writes.set(key, [...(ledger.writes.get(key) ?? []), { value, over, updatedAt }]);
    },
  };
  return ledger;
}

export const birthText = ({ solarBirthDate, birthTime, placeId, longitude }) =>
  `<${solarBirthDate} ${birthTime} ${placeId} ${longitude}>`;

/** The unique values within some text. */
export const tokensIn = (...texts) => texts.join().match(/<[^<>]+>/g) ?? [];
