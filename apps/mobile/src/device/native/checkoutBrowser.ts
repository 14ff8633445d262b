import { PAYMENT_RETURN_URL } from "@rueda/shared/schemas/payments";
import * as WebBrowser from "expo-web-browser";
import type { CheckoutBrowser } from "../types/system";

export const checkoutBrowser: CheckoutBrowser = {
  async openCheckout(checkoutUrl) {
    // Unlike openBrowserAsync, an auth session waits for the user's return on Android too.
    // An ephemeral session skips the iOS "wants to sign in" dialog.
    await WebBrowser.openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
  }
};
