import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { MOMENT } from './columns.ts';

/** In the shape that rate-limiter-flexible asks for. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: timestamp(MOMENT),
});
