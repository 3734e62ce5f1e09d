import {customType} from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes the ISO strings that records hold. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
