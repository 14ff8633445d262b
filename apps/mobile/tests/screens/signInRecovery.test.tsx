import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { signOut } from "../../src/store/accounts/sessionThunks";
import { fillField, pressButton, pressText } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { findTabBar, submitSignIn, submitSignOut } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

function repeatRequest(count, path, body) {
  return Promise.all(range(count).map(() => fixtures.anonymous.post(path, body)));
}

describe("language", () => {
  test("can be chosen before signing in", async () => {
    await renderApp();

    await pressButton("English");
    await pressText("Deutsch");

    expect(await screen.findByRole("button", { name: "Anmelden" })).toBeOnTheScreen();
  });

  test("returns to the phone's after a sign-out", async () => {
    const { store } = await renderApp({ user: await fixtures.createUser({ language: "de" }) });
    await screen.findByLabelText("Profil");

    await store.dispatch(signOut());

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("lockout", () => {
  test("does not apply to a phone that has signed in before", async () => {
    const { email } = (await fixtures.createUser()).user;
    await renderApp();
    await submitSignIn(email);
    await submitSignOut();
    await repeatRequest(10, "/auth/login", { email, password: "wrong" });

    await submitSignIn(email);

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("states how long a reset is refused", async () => {
    const { email } = (await fixtures.createUser()).user;
    await repeatRequest(5, "/auth/password-reset/request", { email });
    await renderApp({ path: "/reset-password" });

    await fillField("E-mail", email);
    await pressButton("Send code");

    expect(await screen.findByText(/You can ask for another in (59|60) min/)).toBeOnTheScreen();
  });
});
