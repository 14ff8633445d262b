import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { randomUUID } from "node:crypto";

import { selectApiUrl } from "../../src/api/client/clientState";
import { biometricUnlockChanged } from "../../src/store/accounts/accountSlice";
import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { findTabBar, submitSignIn } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

const roomOptions = [
  { type: "single", priceCents: 30_000, capacity: 10 },
  { type: "pass", name: "Party pass", description: "Both socials", priceCents: 5_000, capacity: 10 }
];

async function createEventWithCode() {
  const { event } = await fixtures.createEventFixture({ roomOptions });
  await fixtures.staff.post(`/events/${event.id}/discount-codes`, { code: "SON&10%", percent: 10 });
  return { event, linkPath: `/e/${event.id}?code=son%2610%25` };
}

async function submitSignUp() {
  await fillField("Full name", "Ana García");
  await fillField("Phone", "600 11 12 22");
  await fillField("E-mail", `${randomUUID()}@rueda.test`);
  await fillField("Password", TEST_PASSWORD);
  await pressLabel("I accept the terms and the privacy notice");
  await pressButton("Create account");
}

describe("an event link", () => {
  test("keeps the event, the chosen option and the code through sign-up", async () => {
    const { linkPath } = await createEventWithCode();
    await renderApp({ path: linkPath });
    await pressText("Party pass");
    await pressButton("Book");

    await submitSignUp();
    await pressButton("Book");
    await pressButton("Continue");

    expect(await screen.findByRole("button", { name: "Book and pay €45.00" })).toBeOnTheScreen();
  });

  test("opens above the current screen of a running app", async () => {
    const { linkPath } = await createEventWithCode();
    await renderApp({ user: await fixtures.createUser() });
    await findTabBar();

    await act(async () => router.navigate(linkPath));
    await screen.findByText("With the code SON&10% from your link");
    await pressButton("Back");

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("opens with its code after a biometric unlock", async () => {
    const { linkPath } = await createEventWithCode();
    const { services, store, restartApp } = await renderApp({ user: await fixtures.createUser() });
    services.biometrics.isAvailable.mockResolvedValue(true);
    services.biometrics.authenticate.mockResolvedValueOnce("failed");
    store.dispatch(biometricUnlockChanged(true));

    await restartApp({ path: linkPath });
    await pressButton("Unlock");

    expect(await screen.findByText("With the code SON&10% from your link")).toBeOnTheScreen();
  });

  test("is shared from Event detail", async () => {
    const { event } = await fixtures.createEventFixture();
    const { services, store } = await renderApp({
      user: await fixtures.createUser(),
      path: `/e/${event.id}`
    });

    await pressButton("Share");

    const [message] = services.links.shareText.mock.lastCall;
    expect(message.split("\n").at(-1)).toBe(`${selectApiUrl(store.getState())}/e/${event.id}`);
  });
});

describe("without an account", () => {
  test("Browse events lists the cheapest option with its price step", async () => {
    const priceSteps = [{ startDate: "2099-02-01", priceCents: 19_900 }];
    await fixtures.createEventFixture({
      roomOptions: [
        {
          type: "pass",
          name: "Full pass",
          description: "All workshops",
          priceCents: 17_900,
          priceSteps,
          capacity: 10
        }
      ]
    });
    await renderApp();

    await pressButton("Browse events");

    expect(await screen.findByText("€179 until 31 January, then €199")).toBeOnTheScreen();
    expect(screen.getByText("Full pass · All workshops")).toBeOnTheScreen();
  });

  test("a browsed event gains its collaborators at sign-in", async () => {
    const { event, collaborator } = await fixtures.createEventFixture();
    await renderApp({ path: `/browse/${event.id}` });
    await pressButton("Book");
    await pressButton("I already have an account");

    await submitSignIn((await fixtures.createUser()).user.email);
    await pressButton("Book");
    await pressText(/^Cash/);
    await pressButton("Collaborator");

    expect(await screen.findByText(collaborator.user.name)).toBeOnTheScreen();
  });

  test("the programme opens from Event detail", async () => {
    const { event } = await fixtures.createEventFixture();
    const period = { start: `${event.startDate}T10:00:00Z`, end: `${event.startDate}T11:00:00Z` };
    await fixtures.staff.post(`/events/${event.id}/programme`, {
      title: "Son cubano",
      room: "Hall",
      ...period
    });
    await renderApp({ path: `/e/${event.id}` });

    await pressButton("Programme");

    expect(await screen.findByText("Son cubano")).toBeOnTheScreen();
  });

  test("a link in the description opens", async () => {
    const { event } = await fixtures.createEventFixture({ description: "The hotel: www.hotel.test/cadiz." });
    const { services } = await renderApp({ path: `/e/${event.id}` });

    await pressText("www.hotel.test/cadiz");

    expect(services.links.openUrl).toHaveBeenCalledWith("https://www.hotel.test/cadiz");
  });
});

describe("the dashboard's main action", () => {
  test("shares the link of an open event without bookings", async () => {
    const { event } = await fixtures.createEventFixture();
    const { services } = await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}` });

    await pressButton("Share the link");

    expect(services.links.shareText).toHaveBeenCalledWith(expect.stringContaining(`/e/${event.id}`));
  });

  test("is the booking search once the event has a booking", async () => {
    const { event } = await fixtures.createBookingFixture();
    await renderApp({ user: fixtures.staff, path: `/manage/events/${event.id}` });

    await screen.findByText("Places sold");

    expect(screen.getByText("Find a booking")).toBeOnTheScreen();
  });
});

test("the card of a booked event does not name its cheapest option", async () => {
  const roomOptions = [
    { type: "single", priceCents: 30_000, capacity: 5 },
    { type: "pass", name: "Sunday pass", priceCents: 2_500, capacity: 5 }
  ];
  const eventFixture = await fixtures.createEventFixture({ roomOptions });
  const { attendee } = await fixtures.createBookingFixture({ eventFixture });
  await renderApp({ user: attendee });

  await screen.findByText("Booked");

  expect(screen.queryByText("Sunday pass")).toBeNull();
});
