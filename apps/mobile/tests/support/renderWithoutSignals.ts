import { network } from "./network";
import { renderApp } from "./renderApp";
import { waitUntilIdle } from "./sessionSteps";

/** Without its socket, the app receives no signal for the changes that the test then makes. */
export async function renderWithoutSignals(user, path) {
  const app = await renderApp({ user, path });
  await waitUntilIdle(app.store);
  network.setSocketDown(true);
  return app;
}
