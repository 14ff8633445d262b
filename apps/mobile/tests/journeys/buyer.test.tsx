import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";
import { countStepRequests, expectRecording, startRecorder } from "./recorder";

const SOCKET_REQUEST_COUNT = 1;
const email = "buyer@rueda.test";

async function submitSignUp() {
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
  const steps = {};

  await submitSignUp();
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
