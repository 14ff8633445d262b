import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { draftChanged } from "../../src/store/chat/draftsSlice";
import { attachPhoto, createChatFixture } from "../support/chatSteps";
import { fillField, pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { fixtures } from "../support/testApi";

/** The draft has the caption "Look" and a photo whose upload has failed. */
async function renderFailedUpload() {
  const { channel, renderChat } = await createChatFixture();
  const app = await renderChat();
  const restoreRoute = network.interceptRoute("POST /photos", { status: 500 });
  await fillField("Message", "Look");
  await attachPhoto(app.services);
  await screen.findByRole("button", { name: "Try again" });
  return { ...app, channel, restoreRoute };
}

async function renderUploadedPhoto() {
  const { channel, renderChat } = await createChatFixture();
  const app = await renderChat();
  await attachPhoto(app.services);
  await screen.findByText("Ready to send");
  return { ...app, channel };
}

async function sendDraft(channel) {
  await pressButton("Send");
  await screen.findByLabelText("Sent");
  return (await fixtures.staff.get(`/channels/${channel}/messages`)).data[0];
}

test("keeps a photo whose upload failed across a tab switch, and holds its caption", async () => {
  await renderFailedUpload();

  await pressText("Admin chat");
  await screen.findByText(/^Ask the organisers/);
  await pressText("Event chat");

  expect(await screen.findByRole("button", { name: "Remove photo" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("uploads the photo after a restart and sends it with its caption", async () => {
  const { channel, path, restartApp, restoreRoute } = await renderFailedUpload();
  restoreRoute();

  await restartApp({ path });

  expect(await sendDraft(channel)).toMatchObject({ text: "Look", photoUrl: expect.any(String) });
});

test("uploads a photo that was picked offline on reconnection", async () => {
  const { services } = await (await createChatFixture()).renderChat();
  await network.setOffline(true);
  await attachPhoto(services);
  await screen.findByText("Uploads when you're back online");

  await network.setOffline(false);

  expect(await screen.findByText("Ready to send")).toBeOnTheScreen();
});

test("holds the caption when the photo is missing after a restart", async () => {
  const { services, path, restartApp } = await renderFailedUpload();
  services.storedPhotos.clear();

  await restartApp({ path });

  expect(await screen.findByText(/no longer on your phone/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("uploads the photo again when the server no longer has the draft's upload", async () => {
  const { channel, store } = await renderUploadedPhoto();
  const photoUrl = `/photos/${crypto.randomUUID()}`;
  store.dispatch(draftChanged({ channel, photo: { photoUrl, width: 1, height: 1 } }));

  await sendDraft(channel);

  expect(network.countRequests("POST /photos")).toBe(2);
});

test("deletes the stored photo once its message is delivered", async () => {
  const { channel, services } = await renderUploadedPhoto();
  expect(services.storedPhotos.size).toBe(1);

  await sendDraft(channel);

  await waitFor(() => expect(services.storedPhotos.size).toBe(0));
});

test("loads a failed thumbnail again on reconnection", async () => {
  await sendDraft((await renderUploadedPhoto()).channel);
  await network.setOffline(true);
  const failedImage = screen.getByTestId("message-photo");
  await fireEvent(failedImage, "error", { nativeEvent: { error: "offline" } });

  await network.setOffline(false);

  await waitFor(() => expect(screen.getByTestId("message-photo") === failedImage).toBe(false));
});
