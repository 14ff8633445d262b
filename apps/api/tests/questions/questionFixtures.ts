import { offerTransfer, setState } from "../bookingTransfers/transferFixtures.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff
} from "../support/harness.ts";

export const ID_NUMBER = "12345678Z";

export function addQuestion(event, fields) {
  return staff.post(`/events/${event.id}/questions`, fields);
}

/** An event from 1 to 3 June 2027 with a single room, a `pass` and one `question`. */
export async function createQuestionFixture(questionFields = { preset: "id_number" }, eventFields = {}) {
  const eventFixture = await createEventFixture({
    startDate: "2027-06-01",
    roomOptions: [
      { type: "single", priceCents: 30_000, capacity: 20 },
      { type: "pass", priceCents: 10_000, capacity: 20 }
    ],
    ...eventFields
  });
  const question = await requireData(addQuestion(eventFixture.event, questionFields));
  return { ...eventFixture, question, pass: eventFixture.event.roomOptions[1] };
}

/** A booking of the single room that answers the fixture's `question` with `value`. */
export async function createAnsweredBooking({
  value = ID_NUMBER,
  questionFields,
  eventFields,
  ...request
} = {}) {
  const eventFixture = await createQuestionFixture(questionFields, eventFields);
  return createBookingFixture({ eventFixture, answers: { [eventFixture.question.id]: value }, ...request });
}

export function saveAnswer(client, { booking, question }, value, request = {}) {
  return client.patch(`/bookings/${booking.id}/answers`, { answers: { [question.id]: value }, ...request });
}

export async function listAnswerValues({ booking }, client = staff) {
  return Object.values((await requireData(client.get(`/bookings/${booking.id}/answers`))).answers);
}

export async function listMissingAnswerIds({ event }) {
  const bookings = await requireData(staff.get(`/events/${event.id}/bookings?filter=missing_answers`));
  return bookings.map((booking) => booking.id);
}

export async function transferBooking(fixture) {
  const recipient = await createUser();
  const transfer = await requireData(offerTransfer(fixture, recipient.user.email));
  await requireData(setState(recipient, { transfer }, "accepted"));
  await requireData(setState(staff, { transfer }, "approved"));
}
