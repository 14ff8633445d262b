import { PAYMENT_RETURN_URL } from "@rueda/shared/schemas/payments";
import * as Linking from "expo-linking";
import * as WebBrowser from "expo-web-browser";
import type { CheckoutBrowser } from "../types/system";

export const checkoutBrowser: CheckoutBrowser = {
  async openCheckout(checkoutUrl) {
    // Unlike openBrowserAsync, an auth session waits for the user's return on Android too.
    // An ephemeral session skips the iOS "wants to sign in" dialog.
    await WebBrowser.openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
    // expo-linking stores every incoming URL as the launch URL.
    Linking.clearInitialURL();
  },

  takeLaunchReturnUrl() {
    // Unlike getInitialURL, this includes the intent that Android delivers to a recreated activity.
    const url = Linking.getLinkingURL();
    if (!url?.startsWith(PAYMENT_RETURN_URL)) return null;
    Linking.clearInitialURL();
    return url;
  }
};
