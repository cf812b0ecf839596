import { sql, type Column, type SQL } from 'drizzle-orm';
import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});

export const instant = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });

/** Like `inArray`, but one parameter however long the list is. */
export const isAnyOf = (column: Column | SQL, values: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(values)}::text[])`;
