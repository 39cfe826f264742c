import {
  boolean,
  customType,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import type { Study } from '../../cases/results.ts';
import type { Case } from '../../cases/schema.ts';
import { MOMENT } from './columns.ts';

export const cases = pgTable('cases', {
  id: text().primaryKey(),
  version: integer().notNull(),
  withdrawn: boolean().notNull().default(false),
});

export const caseVersions = pgTable(
  'case_versions',
  {
    caseId: text()
      .notNull()
      .references(() => cases.id),
    version: integer().notNull(),
    hash: text().notNull(),
    title: text().notNull(),
    specialty: text().notNull(),
    difficulty: integer().notNull(),
    presentation: text().notNull(),
    findingCount: integer().notNull(),
    // Not jsonb, which would reorder the keys; their order ranks symptoms, systems and tests.
    record: json().$type<Case>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.caseId, table.version] })],
);

/** The bundled files already loaded, so that a restart neither rereads nor reverts a case. */
export const bundledFiles = pgTable('bundled_files', {
  name: text().primaryKey(),
  hash: text().notNull(),
});

export const weeklyCases = pgTable('weekly_cases', {
  weekStart: timestamp(MOMENT).primaryKey(),
  caseId: text()
    .notNull()
    .references(() => cases.id),
});

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});

export const studies = pgTable('studies', {
  id: text().primaryKey(),
  picture: json().$type<Study['picture']>().notNull(),
  /** Drawn on first use and then kept, so that a reopened attempt shows the same image. */
  image: bytes(),
});
