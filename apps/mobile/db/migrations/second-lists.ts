import type { Sql } from '../connection';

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

/** What lists and search read, with the bin left out. */
export function addListKeys(sql: Sql): Promise<void> {
  return sql.exec(`
    ${Object.entries(INDEXES).map(remade).join('\n')}
    DROP TRIGGER clientAdded;
    DROP TRIGGER sessionAdded;
    DROP TRIGGER sessionMoved;
    CREATE TRIGGER clientAdded AFTER INSERT ON clients BEGIN ${refreshLastConsulted('new.id')} END;
    CREATE TRIGGER sessionAdded AFTER INSERT ON sessions BEGIN ${refreshLastConsulted('new.clientId')} END;
    CREATE TRIGGER sessionMoved AFTER UPDATE ON sessions
      WHEN (old.clientId, old.at, old.shown) IS NOT (new.clientId, new.at, new.shown)
      BEGIN ${refreshLastConsulted('old.clientId')} ${refreshLastConsulted('new.clientId')} END;`);
}
