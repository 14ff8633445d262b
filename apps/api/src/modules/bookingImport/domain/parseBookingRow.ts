import { attendeeDetailsSchema } from "@rueda/shared/schemas/accounts";
import type { BookingColumn } from "@rueda/shared/schemas/bookingImport";
import { staffNoteTextSchema } from "@rueda/shared/schemas/bookings";
import { createTextSchema, priceCentsSchema } from "@rueda/shared/schemas/fields";
import type { z } from "zod";

import {
  hasContent,
  parseAmountCell,
  parseOptionalCell,
  parseTextCell,
  type TableRow
} from "../../tableImport/index.ts";

export type BookingTableRow = TableRow<BookingColumn>;

export interface RowValues {
  name: string;
  phone: string | null;
  email: string | null;
  city: string | null;
  roommateName: string | null;
  note: string | null;
  agreedPriceCents: number | null;
  paidCents: number;
}

const roommateNameSchema = createTextSchema(100);

/** Some files repeat the surname after a full name. */
function joinName({ name = "", surname = "", secondSurname = "" }: BookingTableRow["values"]): string {
  const surnames = [surname, secondSurname].filter((text) => hasContent([text])).join(" ");
  return name.endsWith(` ${surnames}`) ? name : `${name} ${surnames}`.trim();
}

/** Returns undefined after appending every issue of `row` to it. */
export function parseBookingRow(row: BookingTableRow): RowValues | undefined {
  const { shape } = attendeeDetailsSchema;
  const parseOptionalText = (column: BookingColumn, schema: z.ZodType<string | null | undefined>) =>
    hasContent([row.values[column] ?? ""]) ? (parseTextCell(row, column, schema) ?? null) : null;

  const name = parseTextCell({ ...row, values: { name: joinName(row.values) } }, "name", shape.name);
  const values = {
    phone: parseOptionalCell(row, "phone", shape.phone, "PHONE_INVALID") ?? null,
    email: parseOptionalCell(row, "email", shape.email, "EMAIL_INVALID") ?? null,
    city: parseOptionalText("city", shape.city),
    roommateName: parseOptionalText("roommate", roommateNameSchema),
    agreedPriceCents: parseAmountCell(row, "price", priceCentsSchema) ?? null,
    paidCents: parseAmountCell(row, "paid", priceCentsSchema) ?? 0,
    note: parseOptionalText("note", staffNoteTextSchema)
  };
  return name && row.issues.length === 0 ? { name, ...values } : undefined;
}
