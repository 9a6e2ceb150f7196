import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Time-ordered, so that new rows land together in every index. */
export const newId = () => v7();

export const primaryId = () => uuid().primaryKey().$defaultFn(newId);

/** Milliseconds, as in JavaScript, so that a time survives the round trip through a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Holds `searchVector(text)`; give it a GIN index. */
export const searchColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });
