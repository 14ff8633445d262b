import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { screen, waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";

import { createFakeDeviceServices, createPickedFile } from "../support/fakeDeviceServices";
import { fillField, pressButton, pressText, setSwitch } from "../support/interactions";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

const PHOTO_BYTES = new Uint8Array(readFileSync(require.resolve("../../assets/brand/icon.png")));

async function renderProfile(services = createFakeDeviceServices()) {
  const user = await fixtures.createUser();
  return { user, ...(await renderApp({ user, services, path: "/profile" })) };
}

function waitForProfile(user, expectedFields) {
  return waitFor(async () => expect((await user.get("/me")).data).toMatchObject(expectedFields));
}

async function choosePhoto(services, content) {
  const photo = createPickedFile("photo.png", "image/png", content);
  services.photoPicker.pickPhoto.mockResolvedValue({ status: "picked", photo });
  await pressButton("Change photo");
  await pressButton("Choose a photo");
}

async function submitDeletion(password: string) {
  await pressButton("Delete account");
  await fillField("Password", password);
  await pressButton("Delete my account");
}

describe("personal details", () => {
  test("shows the saved name, phone and city", async () => {
    await renderProfile();
    await pressText("Personal details");

    await fillField("Full name", "Łukasz Żółć");
    await fillField("Phone", "0033 612345678");
    await fillField("City", " Lyon ");
    await pressButton("Save");

    expect(await screen.findByText("Łukasz Żółć")).toBeOnTheScreen();
    expect(screen.getByText("+33 6 12 34 56 78 · Lyon")).toBeOnTheScreen();
  });

  test("keeps the input when the save fails", async () => {
    await renderProfile();
    network.interceptRoute("PATCH /me", { status: 503 });
    await pressText("Personal details");

    await fillField("City", "Lyon");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(screen.getByLabelText("City")).toHaveDisplayValue("Lyon");
  });
});

describe("photo", () => {
  test("uploads the picked photo and saves its URL", async () => {
    const { user, services } = await renderProfile();

    await choosePhoto(services, PHOTO_BYTES);

    await waitForProfile(user, { photoUrl: expect.stringMatching(/^\/photos\//) });
  });

  test("removes the photo", async () => {
    const { user, services } = await renderProfile();
    await choosePhoto(services, PHOTO_BYTES);
    await waitForProfile(user, { photoUrl: expect.any(String) });

    await pressButton("Change photo");
    await pressButton("Remove photo");

    await waitForProfile(user, { photoUrl: null });
  });

  test("explains a denied camera permission", async () => {
    const { services } = await renderProfile();
    services.photoPicker.pickPhoto.mockResolvedValue({ status: "permission_denied" });

    await pressButton("Change photo");
    await pressButton("Take a photo");

    expect(await screen.findByText(/Allow the camera in Settings/)).toBeOnTheScreen();
  });
});

describe("preferences", () => {
  test("saves the listed switch", async () => {
    const { user } = await renderProfile();

    await setSwitch("Listed in attendees", true);

    await waitForProfile(user, { listed: true });
  });

  test("reverts the listed switch when the save fails", async () => {
    await renderProfile();
    network.interceptRoute("PATCH /me", { status: 503 });

    await setSwitch("Listed in attendees", true);

    await screen.findByText(/Something went wrong/);
    expect(
      await screen.findByRole("switch", { name: "Listed in attendees", checked: false })
    ).toBeOnTheScreen();
  });

  test("enables biometrics after a successful prompt", async () => {
    const services = createFakeDeviceServices();
    services.biometrics.isAvailable.mockResolvedValue(true);
    await renderProfile(services);
    await pressButton("Not now");

    await setSwitch("Face or fingerprint", true);

    await screen.findByRole("switch", { name: "Face or fingerprint", checked: true });
    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test("disables the biometric switch on a device without biometrics", async () => {
    await renderProfile();

    expect(await screen.findByRole("switch", { name: "Face or fingerprint" })).toBeDisabled();
  });

  test("switches the interface to the chosen language", async () => {
    await renderProfile();

    await pressText("Language");
    await pressText("Deutsch");

    expect(await screen.findByText("Persönliche Daten")).toBeOnTheScreen();
  });
});

test("the WhatsApp button opens the number of the user's booked event", async () => {
  await fixtures.createEventFixture({ whatsappNumber: "+34600000001" });
  const eventFixture = await fixtures.createEventFixture({ whatsappNumber: "+34600000002" });
  const { attendee, event } = await fixtures.createBookingFixture({ eventFixture });
  const { services } = await renderApp({ user: attendee, path: "/bookings" });
  await screen.findByText(event.name);

  await pressText("Profile");
  await pressButton("Contact us on WhatsApp");

  expect(services.links.openUrl).toHaveBeenCalledWith("https://wa.me/34600000002");
});

describe("account deletion", () => {
  test("signs out, and the credentials stop working", async () => {
    const { user } = await renderProfile();

    await submitDeletion(TEST_PASSWORD);

    await screen.findByText("Your account was deleted");
    const response = await fixtures.anonymous.post("/auth/login", {
      email: user.user.email,
      password: TEST_PASSWORD
    });
    expect(response.error.code).toBe("INVALID_CREDENTIALS");
    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("confirms the deletion when the closed socket ends the session first", async () => {
    await renderProfile();
    network.delayResponse("DELETE /me", () => screen.findByText(/You were signed out/));

    await submitDeletion(TEST_PASSWORD);

    expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
    expect(screen.queryByText(/You were signed out/)).toBeNull();
  });

  test("reports a wrong password", async () => {
    await renderProfile();

    await submitDeletion("wrong password");

    expect(await screen.findByText("The password is incorrect.")).toBeOnTheScreen();
  });
});
