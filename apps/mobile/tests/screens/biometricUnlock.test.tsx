import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen, waitFor } from "@testing-library/react-native";

import {
  biometricUnlockChanged,
  selectIsBiometricUnlockEnabled
} from "../../src/store/accounts/accountSlice";
import { keepBiometricChoice } from "../../src/store/persistence/version2/keepBiometricChoice";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { fillField, pressButton } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { findTabBar, submitSignIn, waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

function createBiometricDevice() {
  const services = createFakeDeviceServices();
  services.biometrics.isAvailable.mockResolvedValue(true);
  return services;
}

async function renderWithBiometricsEnabled() {
  const user = await fixtures.createUser();
  const app = await renderApp({ user, services: createBiometricDevice() });
  app.store.dispatch(biometricUnlockChanged(true));
  return { user, ...app };
}

describe("biometric unlock", () => {
  test("is offered after the first sign-in and saved on acceptance", async () => {
    const user = await fixtures.createUser();
    const { store } = await renderApp({ services: createBiometricDevice() });
    await submitSignIn(user.user.email);

    await pressButton("Turn on");

    await waitFor(() => expect(selectIsBiometricUnlockEnabled(store.getState())).toBe(true));
  });

  test("does not lock this phone when another phone has enabled it", async () => {
    const user = await fixtures.createUser();
    user.user = (await user.patch("/me", { biometricEnabled: true })).data;
    const { restartApp } = await renderApp({ user });

    await restartApp();

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("returns to the prompt after 3 failures without a connection", async () => {
    const { restartApp, services } = await renderWithBiometricsEnabled();
    services.biometrics.authenticate.mockResolvedValue("failed");
    await network.setOffline(true);
    await restartApp();
    await pressButton("Unlock");
    await pressButton("Unlock");
    await screen.findByText(/only be checked with a connection/);
    services.biometrics.authenticate.mockResolvedValue("success");

    await pressButton("Use face or fingerprint");

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("is not offered again after it is declined", async () => {
    const { restartApp } = await renderApp({
      user: await fixtures.createUser(),
      services: createBiometricDevice()
    });
    await pressButton("Not now");

    const { store } = await restartApp();

    await waitUntilIdle(store);
    expect(screen.queryByText("Unlock with face or fingerprint?")).toBeNull();
  });

  test("opens the tabs after a successful prompt at launch", async () => {
    const { restartApp, services } = await renderWithBiometricsEnabled();

    await restartApp();

    await findTabBar();
    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test("does not read the tokens after a failed prompt", async () => {
    const { restartApp, services } = await renderWithBiometricsEnabled();
    services.biometrics.authenticate.mockResolvedValue("failed");

    await restartApp({ path: "/profile" });

    await screen.findByRole("button", { name: "Unlock", disabled: false });
    expect(services.tokenStorage.getItem).not.toHaveBeenCalled();
  });

  test("falls back to the password after 3 failures", async () => {
    const { restartApp, services } = await renderWithBiometricsEnabled();
    services.biometrics.authenticate.mockResolvedValue("failed");

    await restartApp();
    await pressButton("Unlock");
    await pressButton("Unlock");

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(3);
  });

  test.each([
    ["biometrics are unavailable", ({ biometrics }) => biometrics.isAvailable.mockResolvedValue(false)],
    [
      "the sensor is locked out",
      ({ biometrics }) => biometrics.authenticate.mockResolvedValue("password_required")
    ],
    [
      "the keystore throws",
      ({ tokenStorage }) => tokenStorage.getItem.mockRejectedValue(new Error("decryption failed"))
    ]
  ])("unlocks with the password when %s", async (_name, breakDevice) => {
    const { restartApp, services } = await renderWithBiometricsEnabled();
    breakDevice(services);
    await restartApp();

    await fillField("Password", TEST_PASSWORD);
    await pressButton("Sign in");

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("lets another person sign out from the unlock screen", async () => {
    const { restartApp, services } = await renderWithBiometricsEnabled();
    services.biometrics.authenticate.mockResolvedValue("failed");
    await restartApp();

    await pressButton("Not you?");
    await pressButton("Yes, sign out");

    expect(await screen.findByRole("button", { name: "Create an account" })).toBeOnTheScreen();
  });
});

test.each([true, false])("a version 1 phone keeps biometricEnabled %s", (biometricEnabled) => {
  const { account } = keepBiometricChoice({ account: { user: { biometricEnabled } } });

  expect(account.isBiometricUnlockEnabled).toBe(biometricEnabled);
});
