import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "es-toolkit";

import { requireData } from "../support/harness.ts";
import { createPayer, importLines, importWaitingCredit } from "./statementFixtures.ts";

async function createNamedPayer(name) {
  const payer = await createPayer();
  await requireData(payer.attendee.patch("/me", { name }));
  return payer;
}

for (const [name, description] of [
  ["Íñigo Peña Soto", "BIZUM DE IÑIGO P."],
  ["Lucía de la Vega Ortiz", "TRANSF VEGA ORTIZ, LUCIA"],
  ["Jörg Müller", "SEPA JOERG MUELLER SALSA 2027"],
  ["Siobhán O'Brien", "SIOBHAN 0049 1234 SEGUNDO PLAZO FIN DE SEMANA OBRIEN"]
]) {
  test(`suggests the booking of ${name} for "${description}"`, async () => {
    const { booking, line } = await createNamedPayer(name);

    const { suggestions } = await importWaitingCredit({ ...line, description });

    assert.deepEqual(
      suggestions.map(({ reason, shares }) => [reason, shares[0].booking.id]),
      [["payer_name", booking.id]]
    );
  });
}

test("suggests nothing for a description of search operators", async () => {
  const { line } = await createPayer();

  const credit = await importWaitingCredit({ ...line, description: "!(x & ') | :*" });

  assert.deepEqual(credit.suggestions, []);
});

test("finds the payer among more credits than are searched one by one", async () => {
  const { line } = await createNamedPayer("Ottilie Brandt");
  const otherLines = range(200).map((index) => ({ ...line, amountCents: index + 1, description: "INGRESO" }));

  const states = await importLines([{ ...line, description: "OTTILIE BRANDT" }, ...otherLines]);

  assert.equal(states[0], "suggested");
});
