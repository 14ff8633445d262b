import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen, waitFor } from "@testing-library/react-native";

import { baseApi } from "../../src/api/client/baseApi";
import { fillField, pressButton, pressLabel } from "./interactions";
import { network } from "./network";

/** Resolves once the app is signed in. */
export function findTabBar() {
  return screen.findByLabelText("Profile");
}

export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await fillField("E-mail", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

export async function submitSignOut() {
  await pressLabel("Profile");
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await screen.findByRole("button", { name: "Create an account" });
}

/** Resolves once the signed-in app's socket is authenticated and no query or mutation is running. */
export async function waitUntilIdle(store) {
  await waitFor(() => {
    expect(network.isSocketReady()).toBe(true);
    expect(store.dispatch(baseApi.util.getRunningQueriesThunk())).toEqual([]);
    expect(store.dispatch(baseApi.util.getRunningMutationsThunk())).toEqual([]);
  });
}
