import * as Linking from "expo-linking";

import { checkoutBrowser } from "../../src/device/native/checkoutBrowser";

jest.mock("expo-linking", () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));
jest.mock("expo-web-browser");

const returnUrl = "rueda://payment-return?bookingId=1&paymentId=2";

function receiveUrl(url: string) {
  const getLinkingURL = jest.mocked(Linking.getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => getLinkingURL.mockReturnValue(null));
}

test("returns the return URL that launched the app once", () => {
  receiveUrl(returnUrl);

  expect([checkoutBrowser.takeLaunchReturnUrl(), checkoutBrowser.takeLaunchReturnUrl()]).toEqual([
    returnUrl,
    null
  ]);
});

test("ignores another launch URL", () => {
  receiveUrl("rueda://inbox");

  expect(checkoutBrowser.takeLaunchReturnUrl()).toBeNull();
});

test("ignores the return of a checkout that this process opened", async () => {
  const checkout = checkoutBrowser.openCheckout("https://pay.example.com/1");
  receiveUrl(returnUrl);
  await checkout;

  expect(checkoutBrowser.takeLaunchReturnUrl()).toBeNull();
});
