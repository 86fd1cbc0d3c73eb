const refreshLastConsulted = (clientId: string) => `
  UPDATE clients SET lastConsultedAt = coalesce(
    (SELECT max(at) FROM sessions WHERE clientId = ${clientId} AND deletedAt IS NULL), ''
  ) WHERE id = ${clientId};`;

// There are no foreign keys: a pull may bring a session before its client. Queries hide what has no live parent.
export const FIRST = `
CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  name TEXT NOT NULL,
  gender TEXT NOT NULL,
  calendarInput TEXT NOT NULL,
  lunarLeap INTEGER NOT NULL,
  solarBirthDate TEXT NOT NULL,
  lunarBirthDate TEXT NOT NULL,
  birthTime TEXT,
  timeUnknown INTEGER NOT NULL,
  namedHour INTEGER,
  repeatedHour TEXT,
  placeId TEXT NOT NULL,
  longitude REAL NOT NULL,
  correctedBirthAt TEXT,
  pillars TEXT NOT NULL,
  memo TEXT NOT NULL,
  phone TEXT NOT NULL,
  -- Derived for sorting and search, and never sent. lastConsultedAt is '' without a session.
  nameKey TEXT NOT NULL,
  memoKey TEXT NOT NULL,
  phoneKey TEXT NOT NULL,
  lastConsultedAt TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX clientsByName ON clients (nameKey, solarBirthDate, id) WHERE deletedAt IS NULL;
CREATE INDEX clientsByVisit ON clients (lastConsultedAt, createdAt, id) WHERE deletedAt IS NULL;
CREATE INDEX clientsByBirth ON clients (solarBirthDate, nameKey, id) WHERE deletedAt IS NULL;
CREATE INDEX clientsByCreation ON clients (createdAt, id) WHERE deletedAt IS NULL;
CREATE INDEX deletedClients ON clients (id) WHERE deletedAt IS NOT NULL;

-- Long texts come last, so that reading the other columns never follows an overflow page.
CREATE TABLE sessions (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  clientId TEXT NOT NULL,
  at TEXT NOT NULL,
  followUp TEXT,
  followUpDone INTEGER NOT NULL,
  conflictCopy INTEGER NOT NULL,
  pillarsAsRead TEXT,
  topic TEXT NOT NULL,
  -- The three texts folded for search, where that takes more than lowering A-Z.
  folded TEXT,
  note TEXT NOT NULL,
  clientText TEXT NOT NULL
) STRICT;
CREATE INDEX sessionsByClient ON sessions (clientId, at) WHERE deletedAt IS NULL;
CREATE INDEX sessionsByTime ON sessions (at) WHERE deletedAt IS NULL;
CREATE INDEX openFollowUps ON sessions (followUp, clientId)
  WHERE deletedAt IS NULL AND followUp IS NOT NULL AND followUpDone = 0;
CREATE INDEX deletedSessions ON sessions (id) WHERE deletedAt IS NOT NULL;

CREATE TRIGGER clientAdded AFTER INSERT ON clients BEGIN ${refreshLastConsulted('new.id')} END;
CREATE TRIGGER sessionAdded AFTER INSERT ON sessions BEGIN ${refreshLastConsulted('new.clientId')} END;
CREATE TRIGGER sessionMoved AFTER UPDATE ON sessions
  WHEN (old.clientId, old.at, old.deletedAt) IS NOT (new.clientId, new.at, new.deletedAt)
  BEGIN ${refreshLastConsulted('old.clientId')} ${refreshLastConsulted('new.clientId')} END;

CREATE TABLE groups (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  name TEXT NOT NULL
) STRICT;
CREATE INDEX deletedGroups ON groups (id) WHERE deletedAt IS NOT NULL;

CREATE TABLE members (
  id TEXT PRIMARY KEY, -- groupId:clientId
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  groupId TEXT NOT NULL,
  clientId TEXT NOT NULL,
  relation TEXT NOT NULL
) STRICT;
CREATE INDEX membersByGroup ON members (groupId) WHERE deletedAt IS NULL;
CREATE INDEX membersByClient ON members (clientId) WHERE deletedAt IS NULL;
CREATE INDEX deletedMembers ON members (id) WHERE deletedAt IS NOT NULL;

-- What sync knows of each record. The row outlives a purge, as the record's marker.
CREATE TABLE versions (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  editIds TEXT NOT NULL,
  marker TEXT, -- ids and times, if the record is deleted
  unsent INTEGER, -- its place in the order of saves, until the server acknowledges it
  refusal TEXT, -- the server's reason, if the record is set aside
  missedPulls INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (kind, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX unsentVersions ON versions (unsent, refusal) WHERE unsent IS NOT NULL;

CREATE TABLE drafts (
  sessionId TEXT PRIMARY KEY,
  clientId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  fields TEXT NOT NULL
) STRICT;

CREATE TABLE holidays (
  date TEXT PRIMARY KEY,
  names TEXT NOT NULL,
  fetchedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE state (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;
`;
