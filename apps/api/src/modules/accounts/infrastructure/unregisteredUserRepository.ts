import { randomUUID } from "node:crypto";

import type { AttendeeDetails } from "@rueda/shared/schemas/accounts";
import { and, eq } from "drizzle-orm";

import { splitIntoBatches } from "../../../database/batches.ts";
import type { Transaction } from "../../../database/connection.ts";
import { buildSearchVector } from "../../../database/nameSearch.ts";
import { users } from "./tables.ts";

type NewUnregisteredUser = AttendeeDetails & Required<Pick<AttendeeDetails, "language">>;

/** Returns the new user ids, in the order of `attendees`. */
export async function insertUnregisteredUsers(
  transaction: Transaction,
  attendees: NewUnregisteredUser[]
): Promise<string[]> {
  const rows = attendees.map(({ name, phone, email, city, language }) => ({
    id: randomUUID(),
    isRegistered: false,
    email: "",
    passwordHash: "",
    name,
    searchVector: buildSearchVector(name),
    phone: phone ?? "",
    contactEmail: email,
    city: city || null,
    language
  }));
  for (const batch of splitIntoBatches(rows)) await transaction.insert(users).values(batch);
  return rows.map((row) => row.id);
}

/** An undefined value is left unchanged, and null clears it. The lock of the user's booking must be held. */
export async function updateUnregisteredUser(
  transaction: Transaction,
  userId: string,
  { name, phone, email, city, language }: Partial<AttendeeDetails>
): Promise<void> {
  await transaction
    .update(users)
    .set({
      name,
      searchVector: name === undefined ? users.searchVector : buildSearchVector(name),
      phone: phone === null ? "" : phone,
      contactEmail: email,
      city: city === "" ? null : city,
      language
    })
    .where(and(eq(users.id, userId), eq(users.isRegistered, false)));
}
