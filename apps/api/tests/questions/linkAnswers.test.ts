import assert from "node:assert/strict";
import { test } from "node:test";

import {
  assertContains,
  claimBooking,
  createAddress,
  createLink,
  openPage
} from "../bookingLinks/linkFixtures.ts";
import { bookAttendee } from "../bookings/salesFixtures.ts";
import { api, createUser, requireData, staff } from "../support/harness.ts";
import { addQuestion, createQuestionFixture, ID_NUMBER, listAnswerValues } from "./questionFixtures.ts";

/** The collaborator has booked an unregistered attendee, with `ID_NUMBER` as the answer. */
async function createLinkFixture(eventFields) {
  const fixture = await createQuestionFixture({ preset: "id_number" }, eventFields);
  const { collaborator, roomOption, question } = fixture;
  const booking = await requireData(
    bookAttendee(collaborator, roomOption, { answers: { [question.id]: ID_NUMBER } })
  );
  return { ...fixture, booking, link: await createLink(collaborator, booking) };
}

function submitForm({ link }, values) {
  return api.app.inject({
    method: "POST",
    url: `/b/${link.code}?lang=en`,
    remoteAddress: createAddress(),
    headers: { "content-type": "application/x-www-form-urlencoded" },
    payload: new URLSearchParams(values).toString()
  });
}

test("shows the question in the page's language", async () => {
  const { link } = await createLinkFixture();

  assertContains((await openPage(link, { query: "?lang=de" })).body, ["Ausweis- oder Passnummer"]);
});

test("does not show a stored answer", async () => {
  const { link } = await createLinkFixture();

  assert.ok(!(await openPage(link)).body.includes(ID_NUMBER));
});

test("escapes the organiser's label", async () => {
  const { event, link } = await createLinkFixture();
  await requireData(addQuestion(event, { type: "text", label: "<b>School</b>" }));

  assertContains((await openPage(link)).body, ["&lt;b&gt;School"]);
});

test("stores a filled field and keeps the answer of a blank one", async () => {
  const fixture = await createLinkFixture();
  const diet = await requireData(addQuestion(fixture.event, { preset: "diet" }));

  await submitForm(fixture, { [fixture.question.id]: " ", [diet.id]: "vegan" });

  assert.deepEqual((await listAnswerValues(fixture)).sort(), [ID_NUMBER, "vegan"]);
});

test("confirms a save without showing its values", async () => {
  const fixture = await createLinkFixture();

  const { body } = await submitForm(fixture, { [fixture.question.id]: "X1234567L" });

  assertContains(body, ["Saved."]);
  assert.ok(!body.includes("X1234567L"));
});

test("returns the typed values of a refused form", async () => {
  const fixture = await createLinkFixture();
  const birthDate = await requireData(addQuestion(fixture.event, { preset: "birth_date" }));

  const { body } = await submitForm(fixture, {
    [fixture.question.id]: "X1234567L",
    [birthDate.id]: "9 March"
  });

  assertContains(body, ["Nothing was saved", 'value="X1234567L"']);
});

test("refuses a change after the deadline", async () => {
  const fixture = await createLinkFixture({ answerLeadDays: 200 });

  assert.equal((await submitForm(fixture, { [fixture.question.id]: "X1234567L" })).statusCode, 409);
});

test("stores a missing dance role", async () => {
  const fixture = await createLinkFixture({ asksDanceRole: true });

  await submitForm(fixture, { danceRole: "follower" });

  assert.equal((await staff.getBooking(fixture.booking.id)).danceRole, "follower");
});

test("keeps the answers on a claim", async () => {
  const fixture = await createLinkFixture();
  const claimant = await createUser();

  await requireData(claimBooking(claimant, fixture.link));

  assert.deepEqual(await listAnswerValues(fixture, claimant), [ID_NUMBER]);
});

test("returns the answers to the booker only until the claim", async () => {
  const { collaborator, booking, link } = await createLinkFixture();
  const path = `/bookings/${booking.id}/answers`;
  await requireData(collaborator.get(path));

  await requireData(claimBooking(await createUser(), link));

  assert.equal((await collaborator.get(path)).status, 404);
});

test("refuses the form after the claim", async () => {
  const fixture = await createLinkFixture();

  await requireData(claimBooking(await createUser(), fixture.link));

  assert.equal((await submitForm(fixture, { [fixture.question.id]: "X1234567L" })).statusCode, 404);
});
