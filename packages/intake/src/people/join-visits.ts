// Whose visit a row is, where clients and visits have a worksheet each.
import { keyword, parseGender } from '../tables/cell-values';
import { fail, type RowInHand } from '../tables/read-rows';
import { phoneDigits } from './client-details';
import { fullName } from './read-people';
import { nameKey } from './same-person';
import type { Fields, ReadClient, Table } from './types';

/** A row of a list of clients. One that could not be read still counts, so that its visits go to no namesake. */
export interface Listed {
  fields: Fields;
  client?: ReadClient;
}

const numberKey = (text = '') => keyword(text).replace(/^0+(?=.)/, '');
const nameIn = (fields: Fields) => nameKey(fullName(fields));

function indexBy(listed: Listed[], keyOf: (fields: Fields) => string): Map<string, Listed[]> {
  const index = new Map<string, Listed[]>();
  for (const each of listed) {
    const key = keyOf(each.fields);
    if (key && !index.get(key)?.push(each)) index.set(key, [each]);
  }
  return index;
}

/** Finds the client by number, or else by name. A gender or a phone number tells namesakes apart. */
export function clientFinder(listed: Listed[], { columns, rows }: Table): (row: RowInHand) => ReadClient {
  const byNumber = indexBy(listed, ({ clientNumber }) => numberKey(clientNumber));
  const byName = indexBy(listed, nameIn);

  // "번호" may only count the visits. Then it disagrees with the names beside it.
  const [number = -1, name = -1] = ['clientNumber', 'name'].map((field) => columns.findIndex((c) => c.field === field));
  const named = rows.filter(({ cells }) => cells[number] && cells[name]);
  const agreeing = named.filter(({ cells }) =>
    byNumber.get(numberKey(cells[number]))?.some(({ fields }) => nameIn(fields) === nameKey(cells[name] ?? '')),
  );
  const countsRows = rows.every(({ cells }, index) => numberKey(cells[number]) === `${index + 1}`);
  const numbersJoin = countsRows ? agreeing.length === named.length : agreeing.length >= named.length / 2;

  let above: Fields | undefined;
  return ({ fields }) => {
    const own = (numbersJoin && fields.clientNumber) || fields.name ? fields : (above ?? fields);
    above = Object.assign(fields, { name: own.name, surname: own.surname, clientNumber: own.clientNumber });
    const [itsNumber, itsName] = [numbersJoin && numberKey(own.clientNumber), nameIn(own)];
    const [gender, phone] = [parseGender(own.gender ?? ''), phoneDigits(own.phone)];
    const found = ((itsNumber ? byNumber.get(itsNumber) : byName.get(itsName)) ?? []).filter(
      (each) =>
        (!itsName || nameIn(each.fields) === itsName) && (!gender || (each.client?.gender ?? gender) === gender),
    );
    const byPhone = found.filter((each) => phone && phoneDigits(each.fields.phone) === phone);
    const [client, ...more] = new Set((byPhone.length > 0 ? byPhone : found).map((each) => each.client));
    return more.length > 0 ? fail('name', 'whichClient') : (client ?? fail('name', 'noClient'));
  };
}
