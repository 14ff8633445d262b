import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

test("shows the corrected e-mail address", async () => {
  await renderApp({ user: await fixtures.createUser(), path: "/profile" });
  await pressButton("Change e-mail");

  await fillField("E-mail", "Corrected@rueda.test");
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Save");

  expect(await screen.findByText("corrected@rueda.test")).toBeOnTheScreen();
});

test("changes the password", async () => {
  const user = await fixtures.createUser();
  await renderApp({ user, path: "/profile" });
  await pressButton("Change password");

  await fillField("Current password", TEST_PASSWORD);
  await fillField("New password", "a new password");
  await pressButton("Save");

  await screen.findByText("Your password was changed");
  const response = await fixtures.anonymous.post("/auth/login", {
    email: user.user.email,
    password: "a new password"
  });
  expect(response.status).toBe(200);
});

test("shares the user's data as an uncompressed ZIP archive", async () => {
  const user = await fixtures.createUser();
  const { services } = await renderApp({ user, path: "/profile" });

  await pressButton("Download my data");

  await waitFor(() => expect(services.fileSharing.shareFile).toHaveBeenCalled());
  const [{ fileName, content }] = services.fileSharing.shareFile.mock.lastCall;
  expect(fileName).toBe("rueda-my-data.zip");
  expect(Buffer.from(content).toString()).toContain(user.user.email);
});

test("warns what a deletion does to each booking", async () => {
  const { attendee } = await fixtures.createBookingFixture({ paidCents: 10_000 });
  await fixtures.createBookingFixture({ attendee });
  await renderApp({ user: attendee, path: "/profile" });

  await pressButton("Delete account");

  expect(await screen.findByText(/QR code stops working.*€100.00 is settled/)).toBeOnTheScreen();
  expect(screen.getByText("Your booking will be cancelled.")).toBeOnTheScreen();
});
