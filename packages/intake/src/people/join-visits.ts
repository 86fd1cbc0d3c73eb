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
export function clientFinder(listed: Listed[], { columns, rows }: Table): (row: RowInHand) => ReadClient | undefined {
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

  function clientsFor(itsNumber: string, itsName: string, gender: string | undefined, phone: string) {
    const found = ((itsNumber ? byNumber.get(itsNumber) : byName.get(itsName)) ?? []).filter(
      ({ fields, client }) =>
        (!itsName || nameIn(fields) === itsName) && (!gender || !client || client.gender === gender),
    );
    const byPhone = found.filter(({ fields }) => phone && phoneDigits(fields.phone) === phone);
    return [...new Set((byPhone.length > 0 ? byPhone : found).map(({ client }) => client))];
  }

  const known = new Map<string, (ReadClient | undefined)[]>();
  let above: Fields = {};
  return ({ fields }) => {
    // A row that names nobody continues the one above.
    const own = (numbersJoin && fields.clientNumber) || fields.name ? fields : above;
    above = own;
    Object.assign(fields, { name: own.name, surname: own.surname, clientNumber: own.clientNumber });
    const itsNumber = numbersJoin ? numberKey(own.clientNumber) : '';
    const said = [itsNumber, nameIn(own), parseGender(own.gender ?? ''), phoneDigits(own.phone)] as const;
    const clients = known.get(said.join('|')) ?? clientsFor(...said);
    known.set(said.join('|'), clients);
    return clients.length > 1 ? fail('name', 'whichClient') : clients[0];
  };
}
