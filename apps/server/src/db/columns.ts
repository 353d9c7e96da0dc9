import { timestamp } from 'drizzle-orm/pg-core';

export function timestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
