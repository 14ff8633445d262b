import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function submitNewPassword() {
  await pressButton("Change password");
  await fillField("Current password", TEST_PASSWORD);
  await fillField("New password", "a new password");
  await pressButton("Save");
}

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

  await submitNewPassword();

  await screen.findByText("Your password was changed");
  const response = await fixtures.anonymous.post("/auth/login", {
    email: user.user.email,
    password: "a new password"
  });
  expect(response.status).toBe(200);
});

test("confirms a password change that is repeated after a lost response", async () => {
  await renderApp({ user: await fixtures.createUser(), path: "/profile" });
  const restoreRoute = network.interceptRoute("PUT /me/password", "drop-response");
  await submitNewPassword();
  await screen.findByRole("alert");
  restoreRoute();

  await pressButton("Save");

  expect(await screen.findByText("Your password was changed")).toBeOnTheScreen();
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

test("shows staff the phone number of a deleted attendee whose booking is not settled", async () => {
  const { attendee, booking } = await fixtures.createBookingFixture({ paidCents: 10_000 });
  await attendee.delete("/me", { password: TEST_PASSWORD });

  await renderApp({ user: fixtures.staff, path: `/manage/bookings/${booking.id}` });

  expect(await screen.findByText("+34 600 11 12 22")).toBeOnTheScreen();
  expect(screen.getByText(/^Deleted account/)).toBeOnTheScreen();
});
