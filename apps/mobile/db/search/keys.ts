// The columns that sorting and search read, worked out whenever a record is written. They are never sent.
import type { Client, Session } from '@saju/records';
import { foldName, foldText, lowerAscii } from '@/lib/search/fold';
import { numbersIn } from '@/lib/search/phone';
import { signKey } from '@/lib/search/signs';

type Keys<Item> = Record<string, (record: Item) => string | number | null>;

/** Null for nearly every Korean note, which so is stored once. */
function foldedSession({ topic, note, clientText }: Session): string | null {
  const text = `${topic}\n${note}\n${clientText}`;
  const folded = foldText(text);
  return folded === lowerAscii(text) ? null : folded;
}

export const phoneKey = ({ phone }: Pick<Client, 'phone'>) => ` ${numbersIn(phone).join(' ')} `;

export const CLIENT_KEYS: Keys<Client> = {
  nameKey: ({ name }) => foldName(name),
  memoKey: ({ memo, standingNote }) => foldText(standingNote ? `${memo}\n${standingNote}` : memo),
  phoneKey,
  signKey,
};

export const SESSION_KEYS: Keys<Session> = { folded: foldedSession };
