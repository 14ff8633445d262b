import { pgTable, text, uuid } from "drizzle-orm/pg-core";

/** The requests that added extras or a bus seat to a booking, kept to recognise a repeat. */
export const extraOrders = pgTable("extra_orders", {
  id: uuid().primaryKey(),
  requestHash: text().notNull()
});
