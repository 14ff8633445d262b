import { typedAmountSchema } from "@rueda/shared/rules/money";
import { registerRequestSchema } from "@rueda/shared/schemas/accounts";
import { roomOptionRequestSchema } from "@rueda/shared/schemas/inventoryRequests";
import { priceCentsSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

import { translateIssue } from "../../src/i18n/translateIssue";

const fieldSchemas = {
  ...roomOptionRequestSchema.shape,
  ...registerRequestSchema.shape,
  priceCents: typedAmountSchema.pipe(priceCentsSchema)
};

test.each([
  ["name", "   ", "Fill this in."],
  ["name", "a".repeat(101), "Use at most 100 characters."],
  ["email", "ana@", "Enter a valid e-mail address."],
  ["password", "short", "Use at least 8 characters."],
  ["phone", "", "Fill this in."],
  ["phone", "12", "Enter a phone number, with its country code if it isn't Spanish."],
  ["termsAccepted", false, "Accept this to continue."],
  ["type", undefined, "Choose an option."],
  ["capacity", null, "Fill this in."],
  ["capacity", "1.5", "Enter a whole number."],
  ["priceCents", "1.000", "That amount is ambiguous. Write it like 1000 or 1.00."],
  ["priceCents", "20001", "The maximum is €20,000.00."]
])("field %s with value %j reports: %s", (field, value, expectedMessage) => {
  const schema = z.object({ [field]: fieldSchemas[field] });

  const { error } = schema.safeParse({ [field]: value }, { reportInput: true });

  expect(translateIssue(error.issues[0])).toBe(expectedMessage);
});
