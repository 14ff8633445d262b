import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, configure, render, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { dirname } from "node:path";
import { AppState } from "react-native";

import { baseApi } from "../../src/api/baseApi";
import { AppProviders } from "../../src/AppProviders";
import { i18n } from "../../src/i18n/i18n";
import { selectAuthStatus } from "../../src/store/authSlice";
import { createStore, STORAGE_KEY_PREFIX, type AppStore } from "../../src/store/createStore";
import { chunkedStorage } from "../../src/store/persistence/chunkedStorage";
import { persistedSlices } from "../../src/store/rootReducer";
import { startSession } from "../../src/store/sessionThunks";
import { createFakeDeviceServices, type FakeDeviceServices } from "./fakeDeviceServices";
import { network, resetNetwork } from "./network";
import type { fixtures } from "./testApi";

configure({ asyncUtilTimeout: 30_000 });

const routes = getMockContext(dirname(require.resolve("../../app/_layout")));
// Compiling a screen blocks the event loop. During a test, that could exceed the app's request timeout.
for (const routePath of routes.keys()) routes(routePath);

const appStateListeners = new Set<(appState: string) => void>();
let runningStore: AppStore | undefined;

interface RenderOptions {
  /** A client from `fixtures`. Without it, the app starts from whatever the device has stored. */
  user?: typeof fixtures.staff;
  path?: string;
  services?: FakeDeviceServices;
}

async function stopApp() {
  const store = runningStore;
  runningStore = undefined;
  await cleanup();
  if (!store) return;

  store.dispatch(baseApi.util.resetApiState());
  await waitFor(async () => {
    for (const { reducerPath } of persistedSlices) {
      const storedJson = await chunkedStorage.getItem(STORAGE_KEY_PREFIX + reducerPath);
      expect(storedJson && JSON.parse(storedJson)).toEqual(store.getState()[reducerPath]);
    }
  });
}

/** Launches the whole app against the test API. */
export async function renderApp({
  user,
  path = "/",
  services = createFakeDeviceServices()
}: RenderOptions = {}) {
  await stopApp();
  if (user) await AsyncStorage.clear();

  const store = createStore(services, network.getUrl());
  runningStore = store;
  await waitFor(() => expect(selectAuthStatus(store.getState())).not.toBe("restoring"));
  if (user) await store.dispatch(startSession(user));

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

afterEach(async () => {
  jest.useRealTimers();
  await stopApp();
  resetNetwork();
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});
