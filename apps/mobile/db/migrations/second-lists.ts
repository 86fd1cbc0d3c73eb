import type { Sql } from '../connection/connection';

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

/** Empties the search index, where there is one, and leaves every session to be indexed again. */
const RESET_PAIRS = `
  INSERT INTO pairs (pairs) VALUES ('delete-all');
  DELETE FROM stalePairs;
  INSERT INTO stalePairs SELECT seq, NULL FROM sessions;`;

/** What lists and search read: the bin left out, each phone number apart, the chart's signs, and pairs across spaces. */
export async function addListKeys(sql: Sql): Promise<void> {
  await sql.exec(`
    ALTER TABLE clients ADD signKey TEXT NOT NULL DEFAULT '';
    ${Object.entries(INDEXES).map(remade).join('\n')}
    ${TRIGGERS}`);
  if (await sql.first(`SELECT 1 FROM sqlite_schema WHERE name = 'pairs'`)) await sql.exec(RESET_PAIRS);
}
