import { connectUsers } from "@rueda/dev-api/client/connectUsers";
import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const MARIA = "María de la Cruz Díaz";

/** Ana and María attend a running event. María is listed. */
async function createPeopleFixture({ isAnaListed = true } = {}) {
  const eventFixture = await fixtures.createEventFixture();
  const addAttendee = async (profile) =>
    (await fixtures.createConfirmedAttendee(eventFixture, profile)).attendee;
  const ana = await addAttendee({ name: "Ana García", listed: isAnaListed });
  const maria = await addAttendee({ name: MARIA, city: "Sevilla", listed: true });
  const { id: eventId } = await fixtures.startEvent(eventFixture.event);

  return {
    eventId,
    ana,
    maria,
    sendRequest: (sender, recipient) =>
      sender.post(`/events/${eventId}/connections`, { toUserId: recipient.id }),
    listConnections: async (user) => (await user.get(`/events/${eventId}/connections`)).data,
    openPeople: (user) => renderApp({ user, path: `/events/${eventId}/hub/people` })
  };
}

function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

describe("list", () => {
  test("narrows to the names that match the search", async () => {
    const { ana, openPeople } = await createPeopleFixture();
    await openPeople(ana);
    await screen.findByText("Ana García");

    await fillField("Search by name", "diaz maria");

    await waitUntilAbsent("Ana García");
    expect(screen.getByText(MARIA)).toBeOnTheScreen();
  });

  test("omits an unlisted attendee", async () => {
    const { maria, openPeople } = await createPeopleFixture({ isAnaListed: false });

    await openPeople(maria);

    await screen.findByText(MARIA);
    expect(screen.queryByText("Ana García")).not.toBeOnTheScreen();
  });

  test("finds nobody in a search for an unlisted attendee", async () => {
    const { maria, openPeople } = await createPeopleFixture({ isAnaListed: false });
    await openPeople(maria);

    await fillField("Search by name", "Ana");

    expect(await screen.findByText("Nobody found")).toBeOnTheScreen();
  });

  test("lists an unlisted user who accepts the prompt", async () => {
    const { ana, openPeople } = await createPeopleFixture({ isAnaListed: false });
    await openPeople(ana);

    await pressButton("Add me to the list");

    expect(await screen.findByText("Ana García")).toBeOnTheScreen();
  });
});

describe("connections", () => {
  test("sends a request from a profile", async () => {
    const { ana, maria, openPeople, listConnections } = await createPeopleFixture();
    await openPeople(ana);

    await pressText(MARIA);
    await pressButton("Connect");

    expect(await screen.findByText("Request sent")).toBeOnTheScreen();
    expect(await listConnections(maria)).toMatchObject([{ fromUserId: ana.id, state: "requested" }]);
  });

  test("withdraws a sent request", async () => {
    const { ana, maria, openPeople, sendRequest, listConnections } = await createPeopleFixture();
    await sendRequest(ana, maria);
    await openPeople(ana);

    await pressText(MARIA);
    await pressButton("Withdraw request");

    await screen.findByRole("button", { name: "Connect" });
    expect(await listConnections(maria)).toEqual([]);
  });

  test("reports a withdrawal that follows the acceptance, and shows the connection", async () => {
    const { eventId, ana, maria, sendRequest } = await createPeopleFixture();
    const { data: request } = await sendRequest(ana, maria);
    network.setSocketDown(true);
    await renderApp({ user: ana, path: `/events/${eventId}/people/${maria.id}` });
    await screen.findByRole("button", { name: "Withdraw request" });
    await maria.patch(`/connections/${request.id}`, { state: "accepted" });

    await pressButton("Withdraw request");

    expect(await screen.findByText(/already answered/)).toBeOnTheScreen();
    expect(await screen.findByText("In your group")).toBeOnTheScreen();
  });

  test("adds the sender of an accepted request to My group", async () => {
    const { ana, maria, openPeople, sendRequest } = await createPeopleFixture();
    await sendRequest(maria, ana);
    await openPeople(ana);

    await pressText("My group");
    await pressButton("Accept");

    expect(await screen.findByText("Sevilla · In your group")).toBeOnTheScreen();
  });

  test("leaves My group empty after a declined request", async () => {
    const { ana, maria, openPeople, sendRequest } = await createPeopleFixture();
    await sendRequest(maria, ana);
    await openPeople(ana);

    await pressText("My group");
    await pressButton("Decline");

    await waitUntilAbsent(MARIA);
    expect(screen.getByText("Your group is empty")).toBeOnTheScreen();
  });

  test("removes a connection after confirmation", async () => {
    const { eventId, ana, maria, openPeople } = await createPeopleFixture();
    await connectUsers(eventId, ana, maria);
    await openPeople(ana);
    await pressText("My group");

    await pressText(MARIA);
    await pressButton("More options");
    await pressButton("Remove from my group");
    await pressButton("Remove");

    expect(await screen.findByText("Your group is empty")).toBeOnTheScreen();
  });

  test("shows My group after a restart without a network", async () => {
    const { eventId, ana, maria, openPeople } = await createPeopleFixture();
    await connectUsers(eventId, ana, maria);
    const { restartApp } = await openPeople(ana);
    await screen.findByText("Sevilla · In your group");

    await network.setOffline(true);
    await restartApp({ path: `/events/${eventId}/hub/people` });
    await pressText("My group");

    expect(await screen.findByText(MARIA)).toBeOnTheScreen();
  });
});

describe("blocking", () => {
  test("returns to a list without the blocked attendee", async () => {
    const { ana, openPeople } = await createPeopleFixture();
    await openPeople(ana);

    await pressText(MARIA);
    await pressButton("More options");
    await pressButton("Block");
    await screen.findByText(`Block ${MARIA}?`);
    await pressButton("Block");

    expect(await screen.findByText("Ana García")).toBeOnTheScreen();
    await waitUntilAbsent(MARIA);
  });

  test("shows the blocker's profile as unavailable", async () => {
    const { eventId, ana, maria } = await createPeopleFixture();
    await maria.put(`/me/blocks/${ana.id}`);

    await renderApp({ user: ana, path: `/events/${eventId}/people/${maria.id}` });

    expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
  });

  test("unblocks a user from Profile", async () => {
    const { ana, maria } = await createPeopleFixture();
    await ana.put(`/me/blocks/${maria.id}`);
    await renderApp({ user: ana, path: "/profile" });

    await pressButton("Blocked people");
    await pressButton("Unblock");

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});
