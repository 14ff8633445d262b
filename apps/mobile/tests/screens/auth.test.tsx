import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { fillField, pressButton, pressLabel } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { findTabBar, submitSignIn } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

async function fillSignUpForm(email: string, phone = "600 11 12 22") {
  await pressButton("Create an account");
  await fillField("Full name", "Ana García");
  await fillField("Phone", phone);
  await fillField("E-mail", email);
  await fillField("Password", TEST_PASSWORD);
}

async function acceptTermsAndSubmit() {
  await pressLabel("I accept the terms and the privacy notice");
  await pressButton("Create account");
}

async function requestResetCode(email: string) {
  await fillField("E-mail", email);
  await pressButton("Forgot your password?");
  await pressButton("Send code");
  await screen.findByText("Check your e-mail");
  return waitFor(async () => {
    const { data: emails } = await fixtures.anonymous.get("/dev/emails");
    return emails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
  });
}

describe("sign-in", () => {
  test("opens the tabs for an e-mail address typed in upper case with spaces", async () => {
    const { user } = await fixtures.createUser();
    await renderApp();

    await submitSignIn(` ${user.email.toUpperCase()} `);

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("reports a wrong password and keeps the input", async () => {
    const { user } = await fixtures.createUser();
    await renderApp();

    await submitSignIn(user.email, "wrong password");

    expect(await screen.findByText("The e-mail or password is incorrect.")).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(user.email);
  });

  test("rejects a malformed e-mail address without a request", async () => {
    await renderApp();

    await submitSignIn("ana@");

    expect(await screen.findByText("Enter a valid e-mail address.")).toBeOnTheScreen();
    expect(network.countRequests("POST /auth/login")).toBe(0);
  });

  test("replaces a signed-in route that is opened while signed out", async () => {
    await renderApp({ path: "/profile" });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("sign-up", () => {
  test("creates the account with the phone number in E.164", async () => {
    const email = `${randomUUID()}@rueda.test`;
    await renderApp();

    await fillSignUpForm(email);
    await acceptTermsAndSubmit();

    await findTabBar();
    const { data } = await fixtures.anonymous.post("/auth/login", { email, password: TEST_PASSWORD });
    expect(data.user).toMatchObject({ name: "Ana García", phone: "+34600111222", language: "en" });
  });

  test("signs in when the request is repeated after a lost response", async () => {
    await renderApp();
    await fillSignUpForm(`${randomUUID()}@rueda.test`);
    const restoreRoute = network.interceptRoute("POST /auth/register", "drop-response");
    await acceptTermsAndSubmit();
    await screen.findByRole("alert");
    restoreRoute();

    await pressButton("Create account");

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test("requires acceptance of the terms", async () => {
    await renderApp();

    await fillSignUpForm("ana@rueda.test");
    await pressButton("Create account");

    expect(await screen.findByText("Accept this to continue.")).toBeOnTheScreen();
  });

  test("reports an e-mail address that already has an account", async () => {
    const { user } = await fixtures.createUser();
    await renderApp();

    await fillSignUpForm(user.email);
    await fillField("Password", "another password");
    await acceptTermsAndSubmit();

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test.each([
    ["Terms and conditions", "termsUrl"],
    ["Privacy notice", "privacyUrl"]
  ])("%s opens the configured %s", async (label, urlKey) => {
    const { data: config } = await fixtures.anonymous.get("/config");
    const { services } = await renderApp({ path: "/sign-up" });

    await pressButton(label);

    await waitFor(() => expect(services.links.openUrl).toHaveBeenCalledWith(config[urlKey]));
  });

  test("asks before discarding typed input", async () => {
    await renderApp();
    await fillSignUpForm("ana@rueda.test");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("password reset", () => {
  test("sets the new password with the e-mailed code and signs in", async () => {
    const { email } = (await fixtures.createUser()).user;
    await renderApp();

    await fillField("6-digit code", await requestResetCode(email));
    await fillField("New password", "a new password");
    await pressButton("Save and sign in");

    await findTabBar();
    const response = await fixtures.anonymous.post("/auth/login", { email, password: "a new password" });
    expect(response.status).toBe(200);
  });

  test("reports a wrong code", async () => {
    const { email } = (await fixtures.createUser()).user;
    await renderApp();
    const code = await requestResetCode(email);

    await fillField("6-digit code", code === "000000" ? "111111" : "000000");
    await fillField("New password", "a new password");
    await pressButton("Save and sign in");

    expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
  });
});
