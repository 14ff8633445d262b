import { requireData } from "@rueda/dev-api/client/ApiClient";
import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { screen, waitFor } from "@testing-library/react-native";

import { viewControls } from "../support/fakeDeviceServices/fakeViews";
import { fillField, pressButton, pressLabel, pressText, setSwitch } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function createQuestionFixture(presets, eventFields = {}) {
  const eventFixture = await fixtures.createEventFixture(eventFields);
  const questions = [];
  for (const preset of presets) {
    questions.push(
      await requireData(fixtures.staff.post(`/events/${eventFixture.event.id}/questions`, { preset }))
    );
  }
  return { ...eventFixture, questions };
}

async function createAnsweredBooking(eventFields = {}) {
  const eventFixture = await createQuestionFixture(["nationality"], eventFields);
  return fixtures.createBookingFixture({
    eventFixture,
    answers: { [eventFixture.questions[0].id]: "Cuban" }
  });
}

async function createLeaderSurplus() {
  const eventFixture = await fixtures.createEventFixture({ asksDanceRole: true, maxRoleImbalance: 1 });
  return fixtures.createBookingFixture({ eventFixture, danceRole: "leader" });
}

async function openDetailsStep({ event, roomOption }, user) {
  await renderApp({ user, path: `/events/${event.id}/book?roomOptionId=${roomOption.id}` });
  await pressButton("Continue");
}

async function confirmCashBooking() {
  await pressButton("Continue");
  await pressText("Cash");
  await pressButton("Collaborator");
  await pressText("Yoel Marrero");
  await pressButton(/^Confirm/);
}

function expectEvent({ id }, expectedFields) {
  return waitFor(async () => expect(await fixtures.getEvent(id)).toMatchObject(expectedFields));
}

describe("editor", () => {
  test("adds a preset with one tap", async () => {
    await openEventTool((await fixtures.createEventFixture()).event, "/questions");

    await pressButton("Add: Date of birth");

    expect(await screen.findByText("Required · Only with a bed")).toBeOnTheScreen();
  });

  test("adds a required choice question for one option", async () => {
    const { event, roomOption } = await fixtures.createEventFixture();
    await openEventTool(event, "/questions");

    await pressButton("Add a question");
    await fillField("Question", "Your level");
    await pressButton("Kind of answer");
    await pressText("One of several choices");
    await fillField("Choices", "Beginner\n\nAdvanced\n");
    await setSwitch("Required", true);
    await pressLabel("Single room");
    await pressButton("Save");

    await expectEvent(event, {
      questions: [
        {
          label: "Your level",
          choices: ["Beginner", "Advanced"],
          isRequired: true,
          roomOptionIds: [roomOption.id]
        }
      ]
    });
  });

  test("stores the deadline relative to the event's start", async () => {
    const { event } = await createQuestionFixture(["diet"]);
    await openEventTool(event, "/questions");

    await pressText("Last day to change answers");
    await pressLabel("Last day to change answers");
    await viewControls.confirmDateTime(addDaysToDate(event.startDate, -10));
    await pressButton("Save");

    await expectEvent(event, { answerLeadDays: 10 });
  });

  test("sets a maximum imbalance", async () => {
    const { event } = await fixtures.createEventFixture();
    await openEventTool(event, "/questions");

    await pressText("Dance roles");
    await setSwitch("Ask for the dance role", true);
    await fillField("Maximum imbalance", "8");
    await pressButton("Save");

    await expectEvent(event, { asksDanceRole: true, maxRoleImbalance: 8 });
  });
});

describe("booking form", () => {
  test("shows the error of a required question without an answer", async () => {
    await openDetailsStep(await createQuestionFixture(["id_number"]), await fixtures.createUser());

    await pressButton("Continue");

    expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  });

  test("sends the answers, which My booking shows", async () => {
    await openDetailsStep(
      await createQuestionFixture(["id_number", "birth_date", "diet"]),
      await fixtures.createUser()
    );

    await fillField("ID or passport number", "12345678Z");
    await pressButton("Date of birth");
    await viewControls.confirmDateTime("1988-03-09");
    await pressButton("Diet: Vegan");
    await confirmCashBooking();

    for (const text of ["12345678Z", "9 Mar 1988", "Vegan"])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("adds the surplus role to the waiting list", async () => {
    await openDetailsStep(await createLeaderSurplus(), await fixtures.createUser());

    await pressButton("Dance role: Leader");
    await pressButton("Join the waiting list");

    expect(await screen.findByText("Number 1 on the waiting list")).toBeOnTheScreen();
  });

  test("books the surplus role's held bed", async () => {
    const eventFixture = await createLeaderSurplus();
    const user = await fixtures.createUser();
    await requireData(
      user.post(`/room-options/${eventFixture.roomOption.id}/waitlist-entries`, { danceRole: "leader" })
    );
    await fixtures.createBookingFixture({ eventFixture, danceRole: "follower" });
    await openDetailsStep(eventFixture, user);

    await pressButton("Dance role: Leader");
    await confirmCashBooking();

    expect(await screen.findByText("My booking")).toBeOnTheScreen();
  });
});

describe("My booking", () => {
  test("changes an answer", async () => {
    const { attendee, booking } = await createAnsweredBooking();
    await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

    await pressButton("Edit answers");
    await fillField("Nationality", "Spanish");
    await pressButton("Save");

    expect(await screen.findByText("Spanish")).toBeOnTheScreen();
  });

  test("offers no edit after the deadline", async () => {
    const { attendee, booking } = await createAnsweredBooking({ answerLeadDays: 200 });

    await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

    await screen.findByText(/^Changes closed on/);
    expect(screen.queryByText("Edit answers")).toBeNull();
  });

  test("explains why a change to the surplus role is refused", async () => {
    const { attendee, booking } = await fixtures.createBookingFixture({
      eventFixture: await createLeaderSurplus(),
      danceRole: "both"
    });
    await renderApp({ user: attendee, path: `/bookings/${booking.id}` });

    await pressText("Dance role");
    await pressButton("Dance role: Leader");
    await pressButton("Save");

    expect(await screen.findByText(/no place for more leaders/)).toBeOnTheScreen();
  });
});

test("staff open a booking with missing answers from the dashboard", async () => {
  const { event } = await createAnsweredBooking();
  await requireData(fixtures.staff.post(`/events/${event.id}/questions`, { preset: "id_number" }));
  await openEventTool(event);

  await pressText("Missing answers");
  await pressText("Ana García");

  expect(await screen.findByText("Still needed")).toBeOnTheScreen();
});

test("People filters by dance role", async () => {
  const eventFixture = await fixtures.createEventFixture({ asksDanceRole: true });
  const [leader, follower] = await Promise.all(
    ["Luis Pérez", "Bea Soler"].map((name) => fixtures.createUser({ name, listed: true }))
  );
  await fixtures.createBookingFixture({
    eventFixture,
    attendee: leader,
    danceRole: "leader",
    paidCents: 100
  });
  await fixtures.createBookingFixture({
    eventFixture,
    attendee: follower,
    danceRole: "follower",
    paidCents: 100
  });
  await fixtures.startEvent(eventFixture.event);
  await renderApp({ user: leader, path: `/events/${eventFixture.event.id}/hub/people` });
  await screen.findByText("Luis Pérez");

  await pressButton("Followers");

  await waitFor(() => {
    expect(screen.getByText("Bea Soler")).toBeOnTheScreen();
    expect(screen.queryByText("Luis Pérez")).toBeNull();
  });
});
