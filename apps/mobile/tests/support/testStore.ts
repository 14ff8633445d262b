import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure, waitFor } from "@testing-library/react-native";

import { baseApi } from "../../src/api/client/baseApi";
import { i18n } from "../../src/i18n/i18n";
import { selectAuthStatus } from "../../src/store/accounts/authSlice";
import { startSession } from "../../src/store/accounts/sessionThunks";
import { createStore, STORAGE_KEY_PREFIX, type AppStore } from "../../src/store/createStore";
import { chunkedStorage } from "../../src/store/persistence/chunkedStorage";
import { persistedSlices } from "../../src/store/rootReducer";
import { createFakeDeviceServices, type FakeDeviceServices } from "./fakeDeviceServices";
import { network, resetNetwork } from "./network";
import type { fixtures } from "./testApi";

configure({ asyncUtilTimeout: 30_000 });

export interface StoreOptions {
  /** A client from `fixtures`. Without it, the store starts from whatever the device has stored. */
  user?: typeof fixtures.staff;
  services?: FakeDeviceServices;
}

let activeStore: AppStore | undefined;

/** Unmounts the app and waits until its state is saved. */
async function closeStore() {
  const store = activeStore;
  activeStore = undefined;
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

/** Replaces the previous store with a rehydrated one that uses the test API. */
export async function openStore({ user, services = createFakeDeviceServices() }: StoreOptions = {}) {
  await closeStore();
  if (user) await AsyncStorage.clear();

  const store = createStore(services, network.getUrl());
  activeStore = store;
  await waitFor(() => expect(selectAuthStatus(store.getState())).not.toBe("restoring"));
  if (user) await store.dispatch(startSession(user));
  return store;
}

afterEach(async () => {
  jest.useRealTimers();
  await closeStore();
  resetNetwork();
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});
