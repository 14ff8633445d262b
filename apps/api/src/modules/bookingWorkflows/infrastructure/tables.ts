import { pgTable, text, uuid } from "drizzle-orm/pg-core";

/** The requests in which attendees added extras, kept to recognise a repeat. */
export const extraOrders = pgTable("extra_orders", {
  id: uuid().primaryKey(),
  requestHash: text().notNull()
});
