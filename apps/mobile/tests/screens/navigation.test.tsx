import { screen } from "@testing-library/react-native";

import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { pressButton } from "../support/interactions";
import { network } from "../support/network";
import { renderApp, setAppState } from "../support/renderApp";
import { findTabBar, waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

describe("tabs", () => {
  test.each([
    ["attendee", []],
    ["collaborator", ["Cash"]],
    ["staff", ["Manage"]]
  ])("role %s has the additional tabs %j", async (role, expectedTabs) => {
    await renderApp({ user: await fixtures.createUser({ role }) });

    await findTabBar();

    expect(["Cash", "Manage"].filter((label) => screen.queryByLabelText(label))).toEqual(expectedTabs);
  });

  test("apply a role change when the app returns to the foreground", async () => {
    const user = await fixtures.createUser();
    const { store } = await renderApp({ user });
    await waitUntilIdle(store);
    await fixtures.staff.put(`/users/${user.id}/role`, { role: "staff" });

    await setAppState("active");

    expect(await screen.findByLabelText("Manage")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  test("an unknown link leads back to Events", async () => {
    await renderApp({ user: await fixtures.createUser(), path: "/unknown" });

    await pressButton("Go to Events");

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("a render error shows a screen whose retry restores the app", async () => {
    const consoleSpy = jest.spyOn(console, "error").mockImplementation();
    const services = createFakeDeviceServices();
    services.notifications.configureDisplay.mockImplementationOnce(() => {
      throw new Error("native module failure");
    });
    await renderApp({ user: await fixtures.createUser(), services });
    await screen.findByText("Something went wrong");
    consoleSpy.mockRestore();

    await pressButton("Try again");

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("a request without a response times out and can be retried", async () => {
    const { event } = await fixtures.createEventFixture({ name: "Timeout Timba" });
    const restoreRoute = network.interceptRoute("GET /events", "no-response");
    await renderApp({ user: await fixtures.createUser() });
    await screen.findByText("This is taking too long. Try again.");

    restoreRoute();
    await pressButton("Try again");

    expect(await screen.findByText(event.name)).toBeOnTheScreen();
  });

  test("a reconnection refetches the open screen", async () => {
    await network.setOffline(true);
    await renderApp({ user: await fixtures.createUser() });
    const { event } = await fixtures.createEventFixture({ name: "Reconnection Rumba" });

    await network.setOffline(false);

    expect(await screen.findByText(event.name)).toBeOnTheScreen();
  });
});
