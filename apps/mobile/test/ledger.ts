/** What was entered on any phone, and over what. Every value is unique, so it can be followed through merges. */
export function createLedger() {
  let count = 0;
  const ledger = {
    /** By `id field`: each value, with the one that was on the screen and the save's time. */
    writes: new Map(),
    /** Texts and births that were on the screen when they were replaced, dismissed or deleted. */
    dropped: new Set(),
    /** Those that were on the screen when they went to the bin. */
    binned: new Set(),
    /** Records that were deleted, by themselves or with their client. They may come back as a stale phone had them. */
    deleted: new Set(),
    deletedAlone: new Set(),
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
