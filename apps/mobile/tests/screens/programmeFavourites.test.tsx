import { requireData } from "@rueda/dev-api/client/ApiClient";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { network } from "../support/network";
import { createProgrammeFixture, sonClass } from "../support/programmeFixture";
import { renderApp } from "../support/renderApp";
import { findTabBar, waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

function findFavouriteButton(isSelected) {
  return screen.findByRole("button", { name: "Favourite: Son", selected: isSelected });
}

function waitForStoredFavourite(user) {
  return waitFor(async () => expect(await requireData(user.get("/me/favourites"))).toHaveLength(1));
}

test("shows a favourite that was added offline on the account's next phone", async () => {
  const { attendee, openProgramme } = await createProgrammeFixture([sonClass]);
  await openProgramme();
  await screen.findByText("Son");
  await network.setOffline(true);
  await pressButton("Favourite: Son");
  await network.setOffline(false);
  await waitForStoredFavourite(attendee);

  await openProgramme();

  expect(await findFavouriteButton(true)).toBeOnTheScreen();
});

test("removes a favourite that another phone has removed", async () => {
  const { attendee, sessions, openProgramme } = await createProgrammeFixture([sonClass]);
  await openProgramme();
  await pressButton("Favourite: Son");
  await waitForStoredFavourite(attendee);

  await attendee.patch("/me/favourites", { changes: [{ sessionId: sessions[0].id, isFavourite: false }] });

  expect(await findFavouriteButton(false)).toBeOnTheScreen();
});

test("requests no favourites for a user without a booking", async () => {
  const { store } = await renderApp({ user: await fixtures.createUser() });
  await findTabBar();

  await waitUntilIdle(store);

  expect(network.countRequests("GET /me/favourites")).toBe(0);
});
