import { buildCsv } from "../bankStatements/statementFiles.ts";
import { createBookingFixture, requireData, staff } from "../support/harness.ts";

// This credit also gives `credit_assignments` a row to corrupt.
const { booking } = await createBookingFixture();
const line = { date: "2027-01-15", amountCents: 6_000, description: booking.paymentReference };
await requireData(staff.uploadFile("/bank-statements", buildCsv([line]), "statement.csv"));

export const statementCorruptions = {
  "bank_credits.amount_cents": {
    apply: "update bank_credits set amount_cents = amount_cents - 1",
    revert: "update bank_credits set amount_cents = amount_cents + 1"
  }
};
