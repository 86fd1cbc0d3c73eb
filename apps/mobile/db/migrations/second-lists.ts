import type { Sql } from '../connection/connection';
import { phoneKey, signKey } from '../search/keys';
import { resetPairIndex } from '../search/pair-index';

const refreshLastConsulted = (clientId: string) => `
  UPDATE clients SET lastConsultedAt = coalesce(
    (SELECT max(at) FROM sessions WHERE clientId = ${clientId} AND shown), ''
  ) WHERE id = ${clientId};`;

const INDEXES = {
  clientsByName: 'clients (nameKey, solarBirthDate, id) WHERE shown',
  clientsByVisit: 'clients (lastConsultedAt, createdAt, id) WHERE shown',
  clientsByBirth: 'clients (solarBirthDate, nameKey, id) WHERE shown',
  clientsByCreation: 'clients (createdAt, id) WHERE shown',
  sessionsByClient: 'sessions (clientId, at) WHERE shown',
  sessionsByTime: 'sessions (at) WHERE shown',
  openFollowUps: 'sessions (followUp, clientId) WHERE shown AND followUp IS NOT NULL AND followUpDone = 0',
};

const remade = ([name, on]: [string, string]) => `DROP INDEX ${name}; CREATE INDEX ${name} ON ${on};`;

/** A first sync or an import adds sessions by the thousand, and most of them leave the client's row alone. */
const TRIGGERS = `
  DROP TRIGGER clientAdded;
  DROP TRIGGER sessionAdded;
  DROP TRIGGER sessionMoved;
  CREATE TRIGGER clientAdded AFTER INSERT ON clients
    WHEN EXISTS (SELECT 1 FROM sessions WHERE clientId = new.id AND shown)
    BEGIN ${refreshLastConsulted('new.id')} END;
  CREATE TRIGGER sessionAdded AFTER INSERT ON sessions WHEN new.shown
    BEGIN UPDATE clients SET lastConsultedAt = new.at WHERE id = new.clientId AND lastConsultedAt < new.at; END;
  CREATE TRIGGER sessionMoved AFTER UPDATE ON sessions
    WHEN (old.clientId, old.at, old.shown) IS NOT (new.clientId, new.at, new.shown)
    BEGIN ${refreshLastConsulted('old.clientId')} ${refreshLastConsulted('new.clientId')} END;`;

async function fillClientKeys(sql: Sql) {
  const clients = await sql.all<Record<'id' | 'phone' | 'pillars', string>>('SELECT id, phone, pillars FROM clients');
  const rows = clients.map(({ id, phone, pillars }) => [
    id,
    phoneKey({ phone }),
    signKey({ pillars: JSON.parse(pillars) }),
  ]);
  await sql.run(
    `UPDATE clients SET phoneKey = value ->> 1, signKey = value ->> 2
     FROM json_each($rows) WHERE clients.id = value ->> 0`,
    { rows: JSON.stringify(rows) },
  );
}

/** What lists and search read: the bin left out, each phone number apart, the chart's signs, and pairs across spaces. */
export async function addListKeys(sql: Sql): Promise<void> {
  await sql.exec(`
    ALTER TABLE clients ADD signKey TEXT NOT NULL DEFAULT '';
    ${Object.entries(INDEXES).map(remade).join('\n')}
    ${TRIGGERS}`);
  await fillClientKeys(sql);
  await resetPairIndex(sql);
}
