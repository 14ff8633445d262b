import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";
import { addDaysToDate } from "@rueda/shared/rules/eventTime";

import { bankCredits } from "../../src/modules/bankStatements/infrastructure/tables.ts";
import {
  cancelBooking,
  createUser,
  database,
  requireData,
  runJob,
  staff,
  START_TIME,
  startSecondApi
} from "../support/harness.ts";
import { buildAccountRecords, buildCsv, buildNorma43, joinRecords } from "./statementFiles.ts";
import {
  createPayer,
  getPaidCents,
  importLines,
  listCredits,
  listPayments,
  recordByHand,
  takeDate,
  uploadStatement,
  voidPayment
} from "./statementFixtures.ts";

describe("matching", () => {
  test("records a referenced credit with its method, its date and a receipt", async () => {
    const { booking, line } = await createPayer();

    await importLines([{ ...line, description: `BIZUM DE ANA ${booking.paymentReference.toLowerCase()}` }]);

    const [payment] = await listPayments(booking);
    assert.partialDeepStrictEqual(payment, {
      amountCents: 6_000,
      method: "bizum",
      receivedDate: line.date,
      collectedBy: null
    });
    assert.ok(payment.receiptNo);
  });

  test("stores nothing for dryRun", async () => {
    const { booking, line } = await createPayer();

    const credits = await requireData(uploadStatement(buildCsv([line]), "?dryRun=true"));

    assert.partialDeepStrictEqual(credits, [{ ...line, state: "matched" }]);
    assert.equal(await getPaidCents(booking), 0);
  });

  test("stores no debit and no zero amount", async () => {
    const line = { date: takeDate(), description: "COMISIÓN" };

    assert.deepEqual(
      await importLines([
        { ...line, amountCents: -1_200 },
        { ...line, amountCents: 0 }
      ]),
      []
    );
    assert.deepEqual(await listCredits(line), []);
  });

  test("stores no account of a file whose last account has wrong totals", async () => {
    const { booking, line } = await createPayer();
    const records = buildAccountRecords([line]);

    const { error } = await uploadStatement(joinRecords([...records, ...records.toSpliced(1, 2)]));

    assert.equal(error.code, "STATEMENT_TOTALS_MISMATCH");
    assert.equal(await getPaidCents(booking), 0);
  });

  const splitCases = [
    ["splits a credit that equals the next instalments", 15_000, [6_000, 9_000]],
    ["splits a credit that equals the balances", 36_000, [18_000, 18_000]],
    ["does not split any other amount", 20_000, [0, 0]]
  ];
  for (const [title, amountCents, expectedCents] of splitCases) {
    test(title, async () => {
      const first = await createPayer();
      const second = await createPayer({ instalmentCount: 2 });
      const description = `${first.booking.paymentReference} y ${second.booking.paymentReference}`;

      await importLines([{ ...first.line, description, amountCents }]);

      assert.deepEqual(
        [await getPaidCents(first.booking), await getPaidCents(second.booking)],
        expectedCents
      );
    });
  }

  test("splits by the instalments that older credits leave, in a file that lists the newest first", async () => {
    const { booking, line } = await createPayer();
    const partner = await createPayer();
    const description = `${booking.paymentReference} ${partner.booking.paymentReference}`;
    const sharedLine = { date: addDaysToDate(line.date, 1), description, amountCents: 10_000 };

    assert.deepEqual(await importLines([sharedLine, { ...line, amountCents: 2_000 }]), [
      "matched",
      "matched"
    ]);
  });

  test("puts an excess on the refund list", async () => {
    const { booking, line } = await createPayer();

    await importLines([{ ...line, amountCents: 20_000 }]);

    assert.partialDeepStrictEqual(await staff.getBooking(booking.id), {
      status: "paid",
      refundDueCents: 2_000
    });
  });

  test("puts money for a cancelled booking on the refund list", async () => {
    const payer = await createPayer();
    await cancelBooking(payer);

    await importLines([payer.line]);

    assert.partialDeepStrictEqual(await staff.getBooking(payer.booking.id), {
      status: "cancelled",
      refundDueCents: 6_000
    });
  });

  test("only suggests a booking number or a payer's name", async () => {
    const { booking, line } = await createPayer({ attendee: await createUser({ name: "Zoé Lemaire" }) });
    const descriptions = [`salsa ${booking.reference}`, "TRANSFERENCIA DE LEMAIRE ZOE", "ALQUILER"];

    const states = await importLines(descriptions.map((description) => ({ ...line, description })));

    assert.deepEqual(states, ["suggested", "suggested", "unmatched"]);
    assert.equal(await getPaidCents(booking), 0);
  });

  for (const [dayCount, expectedState] of [
    [5, "suggested"],
    [-5, "suggested"],
    [6, "matched"]
  ]) {
    test(`has state ${expectedState} ${dayCount} days after an equal payment recorded by hand`, async () => {
      const { booking, line } = await createPayer();
      await recordByHand(booking, line);

      assert.deepEqual(await importLines([{ ...line, date: addDaysToDate(line.date, dayCount) }]), [
        expectedState
      ]);
    });
  }
});

describe("repeated credits", () => {
  test("keeps two identical transfers, and credits neither again", async () => {
    const { booking, line } = await createPayer();
    await importLines([line, line]);

    assert.deepEqual(await importLines([line, line]), ["duplicate", "duplicate"]);
    assert.equal(await getPaidCents(booking), 12_000);
  });

  test("credits only the new transfer of an overlapping statement in another format", async () => {
    const { booking, line } = await createPayer();
    await importLines([{ ...line, balanceCents: 106_000 }]);
    const norma43Line = { ...line, description: `ABONO TRANSF. ${booking.paymentReference}` };

    assert.deepEqual(await importLines([norma43Line, norma43Line], buildNorma43), ["duplicate", "matched"]);
    assert.equal(await getPaidCents(booking), 12_000);
  });

  test("credits each transfer once when two staff import at once", async (testContext) => {
    const { booking, line } = await createPayer();
    const lines = Array.from({ length: 20 }, () => ({ ...line, amountCents: 500 }));
    const secondApi = await startSecondApi(testContext);
    const colleague = new ApiClient(secondApi.url, (await createUser({ role: "staff" })).accessToken);
    const uploadFromBoth = (query) =>
      Promise.all([
        requireData(uploadStatement(buildCsv(lines), query, staff)),
        requireData(uploadStatement(buildNorma43(lines), query, colleague))
      ]);
    // The previews start both worker processes, so that the imports overlap.
    await uploadFromBoth("?dryRun=true");

    await uploadFromBoth("");

    assert.equal(await getPaidCents(booking), 10_000);
  });

  test("returns a voided credit to the waiting list, and never matches it again", async () => {
    const { booking, line } = await createPayer();
    await importLines([line]);
    await voidPayment((await listPayments(booking))[0]);

    await importLines([line]);
    await runJob("settle-bank-credits");

    assert.equal(await getPaidCents(booking), 0);
    assert.partialDeepStrictEqual(await listCredits(line), [
      { hasVoidedPayment: true, unassignedCents: 6_000 }
    ]);
  });
});

describe("an interrupted import", () => {
  function insertQueuedCredit(line) {
    const credit = { ...line, id: randomUUID(), isQueued: true, importedBy: staff.id, createdAt: START_TIME };
    return database.insert(bankCredits).values(credit);
  }

  test("is completed by the job", async () => {
    const { booking, line } = await createPayer();
    await insertQueuedCredit(line);

    await runJob("settle-bank-credits");

    assert.equal(await getPaidCents(booking), 6_000);
  });

  test("leaves a credit waiting that staff recorded by hand meanwhile", async () => {
    const { booking, line } = await createPayer();
    await insertQueuedCredit(line);
    await recordByHand(booking, line);

    await runJob("settle-bank-credits");

    assert.equal(await getPaidCents(booking), 6_000);
    assert.equal((await listCredits(line)).length, 1);
  });
});
