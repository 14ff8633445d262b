import { requireData } from "@rueda/dev-api/client/ApiClient";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";
import { countStepRequests, expectRecording, startRecorder } from "./recorder";

const SOCKET_REQUEST_COUNT = 1;

async function submitSignUp(email) {
  await pressButton("Create an account");
  await fillField("Full name", "Ana García");
  await fillField("Phone", "+34 600 11 12 22");
  await fillField("E-mail", email);
  await fillField("Password", TEST_PASSWORD);
  await pressLabel("I accept the terms and the privacy notice");
  await pressButton("Create account");
}

test("a buyer gets from the first launch to a paid instalment in at most 15 requests", async () => {
  const { event, roomOption } = await fixtures.createEventFixture({ priceCents: 28_000 });
  const recorder = startRecorder();
  recorder.isSignalIgnored = true;
  const { store, services } = await renderApp();
  const email = "buyer@rueda.test";
  const steps = {};

  await submitSignUp(email);
  await screen.findByText(event.name);
  steps.signUp = await recorder.finishStep(store);

  await pressText(event.name);
  await pressText("Single room");
  await pressButton("Book");
  await pressButton("4 instalments");
  steps.choose = await recorder.finishStep(store);

  services.checkoutBrowser.openCheckout.mockImplementationOnce(async (checkoutUrl) => {
    steps.book = await recorder.finishStep(store);
    await fixtures.anonymous.post(`/dev/payments/${checkoutUrl.split("/").at(-1)}`, { outcome: "succeed" });
  });
  await pressButton(/^Book and pay/);
  await pressButton("Done");
  await screen.findByText("Confirmed");
  steps.confirm = await recorder.finishStep(store);

  const [bookingId, paymentId] = steps.book.writes.map((request) => request.body.id);
  expectRecording("buyer", steps, {
    email,
    password: TEST_PASSWORD,
    userId: store.getState().account.user.id,
    eventId: event.id,
    roomOptionId: roomOption.id,
    bookingId,
    paymentId
  });
  expect(countStepRequests(...Object.values(steps)) + SOCKET_REQUEST_COUNT).toBeLessThanOrEqual(15);
});

test("a new account, whose profile was never requested, learns of a change to it", async () => {
  const { store } = await renderApp();
  await submitSignUp("promoted@rueda.test");
  await waitFor(() => expect(network.isSocketReady()).toBe(true));
  const userId = store.getState().account.user.id;

  await requireData(fixtures.staff.put(`/users/${userId}/role`, { role: "collaborator" }));

  await waitFor(() => expect(store.getState().account.user.role).toBe("collaborator"));
});
