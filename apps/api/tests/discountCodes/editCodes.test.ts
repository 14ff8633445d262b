import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createCode, createCompanionFixture } from "../bookings/salesFixtures.ts";
import { createEventFixture, getEvent, requireData, staff } from "../support/harness.ts";

async function createCodeFixture(fields) {
  const eventFixture = await createEventFixture();
  return { ...eventFixture, code: await createCode(eventFixture.event, fields) };
}

async function createCodeWithTwoUses() {
  const eventFixture = await createCodeFixture();
  return (await createCompanionFixture({ eventFixture, discountCode: "SALSA" })).code;
}

function listCodes(event) {
  return requireData(staff.get(`/events/${event.id}/discount-codes`));
}

function updateCode(code, changes) {
  return staff.patch(`/discount-codes/${code.id}`, changes);
}

test("stores one code for a repeated request", async () => {
  const fields = { id: randomUUID(), percent: 10 };
  const { event, code } = await createCodeFixture(fields);

  await createCode(event, fields);

  assert.deepEqual(await listCodes(event), [code]);
});

const invalidFields = {
  "the same text in another case": [{ code: "sal sa" }, "DISCOUNT_CODE_TAKEN"],
  "a blank text": [{ code: "  " }, "VALIDATION_FAILED"],
  "both a percentage and an amount": [{ percent: 10, amountCents: 500 }, "VALIDATION_FAILED"],
  "an unknown option": [{ roomOptionIds: [randomUUID()] }, "NOT_FOUND"],
  "a user who is not the event's collaborator": [{ collaboratorId: staff.id }, "USER_NOT_COLLABORATOR"]
};
for (const [description, [fields, expectedCode]] of Object.entries(invalidFields)) {
  test(`rejects a second code with ${description}`, async () => {
    const { event } = await createCodeFixture();

    const { error } = await staff.post(`/events/${event.id}/discount-codes`, { code: "TIMBA", ...fields });

    assert.equal(error.code, expectedCode);
  });
}

test("rejects renaming a code to another's text", async () => {
  const { event, code } = await createCodeFixture();
  await createCode(event, { code: "TIMBA" });

  assert.equal((await updateCode(code, { code: "timba" })).error.code, "DISCOUNT_CODE_TAKEN");
});

test("rejects an edit of a stale version", async () => {
  const { code } = await createCodeFixture();
  await requireData(updateCode(code, { percent: 10, expectedVersion: 1 }));

  assert.equal((await updateCode(code, { percent: 20, expectedVersion: 1 })).error.code, "VERSION_CONFLICT");
});

test("rejects maxUses below usedCount", async () => {
  const { error } = await updateCode(await createCodeWithTwoUses(), { maxUses: 1 });

  assert.partialDeepStrictEqual(error, { code: "MAX_USES_BELOW_USED", details: { usedCount: 2 } });
});

test("refuses to delete a used code", async () => {
  const { id } = await createCodeWithTwoUses();

  assert.equal((await staff.delete(`/discount-codes/${id}`)).error.code, "ITEM_ALREADY_SOLD");
});

test("reports hasDiscountCodes until the last code is deleted", async () => {
  const { event, code } = await createCodeFixture();
  const eventWithCode = await getEvent(event.id);

  await requireData(staff.delete(`/discount-codes/${code.id}`));

  assert.deepEqual(
    [eventWithCode.hasDiscountCodes, (await getEvent(event.id)).hasDiscountCodes],
    [true, false]
  );
});

test("keeps the discount of a removed collaborator's code and clears its commission", async () => {
  const { event, collaborator } = await createEventFixture();
  await createCode(event, { percent: 10, collaboratorId: collaborator.id, commissionPercent: 5 });

  await requireData(staff.delete(`/events/${event.id}/collaborators/${collaborator.id}`));

  assert.partialDeepStrictEqual(await listCodes(event), [
    { percent: 10, collaboratorId: null, commissionPercent: null }
  ]);
});

test("copies a code to a duplicate, unused, with its options and a moved expiryDate", async () => {
  const eventFixture = await createEventFixture({ startDate: "2027-07-09" });
  const { event, roomOption } = eventFixture;
  await createCode(event, { maxUses: 5, roomOptionIds: [roomOption.id], expiryDate: "2027-01-31" });
  await createCompanionFixture({ eventFixture, discountCode: "SALSA" });

  const copy = await requireData(
    staff.post(`/events/${event.id}/duplicate`, { name: "Next", startDate: "2027-07-16" })
  );

  assert.partialDeepStrictEqual(await listCodes(copy), [
    {
      code: "SALSA",
      maxUses: 5,
      usedCount: 0,
      roomOptionIds: [copy.roomOptions[0].id],
      expiryDate: "2027-02-07"
    }
  ]);
});
