import type { Client } from '@saju/records';
import type { Sql } from '../connection/connection';
import { decode } from '../reading/decode';
import { CLIENT_KEYS } from './keys';

/** Works out every client's keys again, after an upgrade. They are today's code's business, which no migration may use. */
export async function renewClientKeys(sql: Sql): Promise<void> {
  const clients = decode<Client>(await sql.all('SELECT id, name, memo, standingNote, phone, pillars FROM clients'));
  const keys = Object.entries(CLIENT_KEYS);
  await sql.run(
    `UPDATE clients SET ${keys.map(([column], index) => `${column} = value ->> ${index + 1}`).join(', ')}
     FROM json_each($rows) WHERE clients.id = value ->> 0`,
    { rows: JSON.stringify(clients.map((client) => [client.id, ...keys.map(([, derive]) => derive(client))])) },
  );
}
