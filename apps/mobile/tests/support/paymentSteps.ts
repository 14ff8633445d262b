import { screen, within } from "@testing-library/react-native";

import { fixtures } from "./testApi";

/** Submits the next checkout that the app opens with `outcome`: `succeed`, `fail` or `timeout`. */
export function queueCheckoutOutcome(services, outcome) {
  services.checkoutBrowser.openCheckout.mockImplementationOnce(async (checkoutUrl) => {
    const paymentId = checkoutUrl.split("/").at(-1);
    await fixtures.anonymous.post(`/dev/payments/${paymentId}`, { outcome });
  });
}

/** The state text of each instalment on screen, oldest first. */
export function getInstalmentStates() {
  return screen.getAllByRole("listitem").map((row) =>
    within(row)
      .getByText(/^(Paid|Due|Partial|Overdue)/)
      .children.join("")
  );
}
