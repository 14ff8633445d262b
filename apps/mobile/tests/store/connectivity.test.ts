import { selectIsOffline } from "../../src/api/client/clientState";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";

test("stays online on an unvalidated network that reaches the API", async () => {
  const { store } = await renderApp();

  await network.reportUnvalidatedNetwork();

  expect(selectIsOffline(store.getState())).toBe(false);
});

test("goes offline on an unvalidated network that does not reach the API", async () => {
  const { store } = await renderApp();
  network.interceptRoute("GET /health", "no-response");

  await network.reportUnvalidatedNetwork();

  expect(selectIsOffline(store.getState())).toBe(true);
});
