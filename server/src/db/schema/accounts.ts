import type { Provider } from '@bedside/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { MOMENT } from './columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** Whether a provider or a reset code has shown that the address is the user's own. */
    emailProved: boolean().notNull().default(false),
    passwordHash: text(),
    createdAt: timestamp(MOMENT).notNull(),
    disclaimerAcceptedAt: timestamp(MOMENT),
    reminderOn: boolean().notNull().default(false),
    /** The latest `paidUntil` of the user's subscriptions, kept here to spare every call a join. */
    standardUntil: timestamp(MOMENT),
    /** Set from the request to delete the account until its rows are gone. */
    deletedAt: timestamp(MOMENT),
  },
  (table) => [
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userId(), createdAt: timestamp(MOMENT).notNull() },
  (table) => [index().on(table.userId)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: userId().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: timestamp(MOMENT).notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<Provider>().notNull(),
    subject: text().notNull(),
    userId: userId(),
    /** Apple's only, kept to be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** A sign-in that has gone to the provider and not yet come back. */
export const signInFlows = pgTable('sign_in_flows', {
  stateHash: text().primaryKey(),
  provider: text().$type<Provider>().notNull(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  returnUrl: text().notNull(),
  appState: text().notNull(),
  appChallenge: text().notNull(),
  expiresAt: timestamp(MOMENT).notNull(),
});

/** Who a provider says has signed in. */
export interface Profile {
  provider: Provider;
  subject: string;
  /** Left out unless the provider has verified it. */
  verifiedEmail?: string;
  refreshToken?: string;
}

/** A sign-in that has come back, until the app collects it. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  appChallenge: text().notNull(),
  profile: json().$type<Profile>().notNull(),
  expiresAt: timestamp(MOMENT).notNull(),
});

/** Apple tokens still to be revoked. They name no user, so no other data waits on Apple. */
export const revocations = pgTable('revocations', {
  id: uuid().primaryKey().defaultRandom(),
  refreshToken: text().notNull(),
  dueAt: timestamp(MOMENT).notNull(),
  expiresAt: timestamp(MOMENT).notNull(),
});

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<'apple' | 'google' | 'sandbox'>().notNull(),
    purchaseId: text().notNull(),
    userId: userId(),
    /** Null once the store says that it has lapsed or been refunded. */
    paidUntil: timestamp(MOMENT),
    /** When the store was asked, so that a slow answer cannot replace a later one. */
    checkedAt: timestamp(MOMENT).notNull(),
    lastActiveAt: timestamp(MOMENT).notNull(),
    recheckAt: timestamp(MOMENT),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.userId),
    index().on(table.recheckAt),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;
