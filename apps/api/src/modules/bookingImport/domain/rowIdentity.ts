import { hash } from "node:crypto";

import { getSearchWords } from "@rueda/shared/rules/nameSearch";

/** What recognises a row in a later file. It holds hashes, so that it keeps no readable personal data. */
export interface RowIdentity {
  nameHash: string;
  phoneHash: string | null;
  emailHash: string | null;
  /** Tells apart namesakes who have no contact details. Null for a booking that was not imported. */
  detailsHash: string | null;
}

interface Person {
  name: string;
  phone: string | null;
  email: string | null;
}

/** `details` must exclude the amounts and the row number, which change between versions of a file. */
export function buildRowIdentity(
  eventId: string,
  { name, phone, email }: Person,
  details?: string
): RowIdentity {
  const hashText = (text: string) => hash("sha256", eventId + text, "base64url");
  return {
    nameHash: hashText(getSearchWords(name).sort().join(" ")),
    phoneHash: phone ? hashText(phone) : null,
    emailHash: email ? hashText(email) : null,
    detailsHash: details === undefined ? null : hashText(details)
  };
}
