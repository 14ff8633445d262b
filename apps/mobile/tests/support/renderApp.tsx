import { act, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { dirname } from "node:path";
import { AppState } from "react-native";

import { AppProviders } from "../../src/AppProviders";
import { createFakeDeviceServices } from "./fakeDeviceServices";
import { openStore, type StoreOptions } from "./testStore";

const routes = getMockContext(dirname(require.resolve("../../app/_layout")));
// Compiling a screen blocks the event loop. During a test, that could exceed the app's request timeout.
for (const routePath of routes.keys()) routes(routePath);

const appStateListeners = new Set<(appState: string) => void>();

/** Launches the whole app against the test API. */
export async function renderApp({
  user,
  path = "/",
  services = createFakeDeviceServices()
}: StoreOptions & { path?: string } = {}) {
  const store = await openStore({ user, services });
  await render(
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} location={path} />
    </AppProviders>
  );

  /** A cold start on the same device: AsyncStorage and `services` keep their contents. */
  const restartApp = (options: { path?: string } = {}) => renderApp({ ...options, services });

  return { services, store, restartApp };
}

export async function setAppState(appState: "active" | "background") {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

beforeEach(() => {
  // Responses from a real server arrive outside `act`, so tests wait with `findBy` and `waitFor`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
