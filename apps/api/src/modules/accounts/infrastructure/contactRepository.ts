import type { Language } from "@rueda/shared/schemas/fields";
import { and, isNull, sql } from "drizzle-orm";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { users } from "./tables.ts";

/** An account holder or an unregistered attendee. */
export interface Contact {
  id: string;
  name: string;
  /** Empty when unknown. */
  phone: string;
  /** The account's address, or the unregistered attendee's contact address. */
  email: string | null;
  city: string | null;
  language: Language;
  isRegistered: boolean;
}

/** `Contact.email` as a column. It is null for a deleted account. */
export const deliveryEmailColumn = sql<
  string | null
>`coalesce(${users.contactEmail}, nullif(${users.email}, ''))`;

const selectContacts = prepareQuery("select_contacts", (executor) =>
  executor
    .select({
      id: users.id,
      name: users.name,
      phone: users.phone,
      email: deliveryEmailColumn,
      city: users.city,
      language: users.language,
      isRegistered: users.isRegistered
    })
    .from(users)
    .where(and(matchesAnyValue(users.id, "userIds"), isNull(users.deletedAt)))
);

/** Omits deleted accounts. */
export function listContactsByIds(executor: Executor, userIds: string[]): Promise<Contact[]> {
  return selectContacts(executor).execute({ userIds });
}

export async function findContact(executor: Executor, userId: string): Promise<Contact | undefined> {
  const [contact] = await listContactsByIds(executor, [userId]);
  return contact;
}
