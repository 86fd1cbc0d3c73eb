import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openStore } from '../../src/db/open';
import { readEnv } from '../../src/env';

export type StoreName = 'SQLite' | 'PostgreSQL';
export type Settings = Record<string, string>;

const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const STORES: StoreName[] = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

const cleanUps: (() => unknown)[] = [];
export const atCleanUp = (step: () => unknown) => cleanUps.push(step);

/** Stops and removes all that was started, newest first. */
export async function cleanUp() {
  for (const step of cleanUps.splice(0).reverse()) await step();
}

export function newFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'saju-api-'));
  atCleanUp(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function administer(statement: string, url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a server on a free port with an empty database of its own. */
export async function newStore(store: StoreName = 'SQLite'): Promise<Settings> {
  const settings = { PORT: '0', DATA_DIR: newFolder() };
  if (store === 'SQLite') return settings;
  const name = `saju_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  atCleanUp(() => administer(`drop database ${name} with (force)`));
  const url = new URL(POSTGRES_URL ?? '');
  url.pathname = name;
  return { ...settings, DATABASE_URL: url.href };
}

/** A connection of the test's own. */
export async function databaseOf(settings: Settings) {
  const { db } = await openStore(readEnv(settings));
  atCleanUp(() => db.destroy());
  return db;
}
