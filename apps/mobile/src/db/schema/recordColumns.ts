import { integer, text } from 'drizzle-orm/sqlite-core';

/** Every record table has these columns, and one column per field of the record's `data`. */
export const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
};
