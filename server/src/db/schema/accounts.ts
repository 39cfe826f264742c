import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { MOMENT } from './columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  createdAt: timestamp(MOMENT).notNull(),
  disclaimerAcceptedAt: timestamp(MOMENT),
  reminderOn: boolean().notNull().default(false),
  standardUntil: timestamp(MOMENT),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp(MOMENT).notNull(),
  },
  (table) => [index().on(table.userId)],
);
