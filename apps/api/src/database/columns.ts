import { bigint, customType, integer } from "drizzle-orm/pg-core";

/** A `timestamptz` that reads and writes ISO 8601 in UTC, the API's own format. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  toDriver: (value) => value && new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).toISOString()
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

/** An increasing number, for ordering and for page cursors. */
export const identity = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();

/** Incremented by each edit, and compared with a request's `expectedVersion`. */
export const version = () => integer().notNull().default(1);
