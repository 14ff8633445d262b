import { screen, waitFor } from "@testing-library/react-native";

import { sendStoredReports } from "../../src/api/appErrors/errorReports";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const error = new TypeError("No booking for ana@example.com");
let fetchSpy;

beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, "fetch");
});
afterEach(() => fetchSpy.mockRestore());

function emitError({ uncaughtErrors }, kind) {
  const [listener] = uncaughtErrors.subscribeToErrors.mock.lastCall;
  return listener(error, kind);
}

/** Waits for a report that the API accepts. */
function findReportRequest() {
  return waitFor(async () => {
    const index = fetchSpy.mock.calls.findLastIndex(([url]) => String(url).endsWith("/app-errors"));
    expect((await fetchSpy.mock.results[index]?.value)?.status).toBe(200);
    return fetchSpy.mock.calls[index][1];
  });
}

test("reports an uncaught error without its message or the user's token", async () => {
  const { services } = await renderApp({ user: await fixtures.createUser() });

  await emitError(services, "uncaught");

  expect(JSON.stringify(await findReportRequest())).not.toMatch(/example\.com|Bearer/);
});

test("reports a fatal error that happened offline at the next launch", async () => {
  const { services, restartApp } = await renderApp();
  await network.setOffline(true);
  await emitError(services, "fatal");
  await sendStoredReports(network.getUrl());

  await network.setOffline(false);
  await restartApp();

  expect(JSON.parse((await findReportRequest()).body)).toMatchObject({
    kind: "fatal",
    errorType: "TypeError"
  });
});

test("reports a render error of a signed-out app", async () => {
  const consoleSpy = jest.spyOn(console, "error").mockImplementation();
  function SafeAreaProvider() {
    throw error;
  }

  await renderApp({ services: { ...createFakeDeviceServices(), SafeAreaProvider } });
  await screen.findByText("Something went wrong");
  consoleSpy.mockRestore();

  expect(JSON.parse((await findReportRequest()).body)).toMatchObject({ kind: "render" });
});
