import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll } from 'vitest';
import { BUNDLED_CASES } from '../src/cases/files.ts';
import { parseCase } from '../src/cases/parse.ts';
import { readConfig } from '../src/config.ts';
import { createServer } from '../src/server.ts';
import { caller, signUp } from './learner.ts';

export const ULCER_FILE = join(BUNDLED_CASES, 'bleeding-peptic-ulcer.yaml');
export const EMBOLISM_FILE = join(BUNDLED_CASES, 'pulmonary-embolism.yaml');

export const caseIn = (file) => parseCase(readFileSync(file, 'utf8')).record;

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'bedside-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: on PostgreSQL when TEST_DATABASE_URL is set, or else embedded. */
export async function emptyDatabase() {
  const DATA_DIR = temporaryFolder();
  if (!process.env.TEST_DATABASE_URL) return { DATA_DIR };
  const url = new URL(process.env.TEST_DATABASE_URL);
  const name = `bedside_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  cleanUps.push(() => onPostgres(`drop database ${name} with (force)`));
  url.pathname = name;
  return { DATA_DIR, DATABASE_URL: url.href };
}

/** The real server, with two cases unless told otherwise. It stops when the test file ends. */
export async function startServer({ env = {}, ...options } = {}) {
  const settings = { LOG_LEVEL: 'silent', ...(env.DATA_DIR ? {} : await emptyDatabase()), ...env };
  let clockOffset = 0;
  const now = () => new Date(Date.now() + clockOffset);
  const { app, services } = await createServer(readConfig(settings), {
    now,
    caseFiles: [ULCER_FILE, EMBOLISM_FILE],
    ...options,
  });
  cleanUps.push(() => app.close());
  return {
    app,
    services,
    settings,
    call: caller(app),
    signUp: (options) => signUp(app, options),
    advanceDays: (days) => void (clockOffset += days * 86_400_000),
  };
}
