import { integer, pgTable, text } from 'drizzle-orm/pg-core';

export const counters = pgTable('counters', {
  name: text().primaryKey(),
  value: integer().notNull(),
});
