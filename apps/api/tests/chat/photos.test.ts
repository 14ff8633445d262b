import assert from "node:assert/strict";
import { Readable } from "node:stream";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { MAX_PHOTO_BYTES } from "@rueda/shared/limits";
import sharp from "sharp";

import { anonymous, api, cancelBooking, createUser } from "../support/harness.ts";
import { createChatFixture, createImage, uploadPhoto } from "./chatFixtures.ts";

async function createPhotoMessageFixture(image) {
  const { sender, recipient } = await createChatFixture();
  const message = await sender.chat.sendMessage({ photoUrl: await uploadPhoto(sender.attendee, image) });
  return { sender, recipient, message };
}

async function downloadMetadata(user, path) {
  const response = await user.fetchResponse("GET", path);
  return sharp(await response.bytes()).metadata();
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().toBuffer()], byteCount);
}

test("serves a member the thumbnail of a chat photo", async () => {
  const { recipient, message } = await createPhotoMessageFixture(createImage(1_200, 800));

  const { width, height } = await downloadMetadata(recipient.attendee, `${message.photoUrl}?size=thumbnail`);

  assert.deepEqual([width, height, message.photoAspectRatio], [480, 320, 1.5]);
});

test("serves a rotated JPEG with GPS tags upright and without metadata", async () => {
  const image = createImage(60, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 32/1 0/1" } });
  const { recipient, message } = await createPhotoMessageFixture(image);

  const { width, height, orientation, exif } = await downloadMetadata(recipient.attendee, message.photoUrl);

  assert.deepEqual(
    { width, height, orientation, exif },
    { width: 40, height: 60, orientation: undefined, exif: undefined }
  );
});

test("accepts a photo of exactly 10 MB", async () => {
  const user = await createUser();

  const response = await user.uploadFile("/photos", await createPaddedJpeg(MAX_PHOTO_BYTES), "photo.jpg");

  assert.equal(response.status, 200);
});

test("refuses a photo of 10 MB plus 1 byte and names the limit", async () => {
  const user = await createUser();

  const response = await user.uploadFile("/photos", await createPaddedJpeg(MAX_PHOTO_BYTES + 1), "photo.jpg");

  assert.partialDeepStrictEqual(response.error, {
    code: "PAYLOAD_TOO_LARGE",
    message: "file exceeds the limit of 10 MB"
  });
});

test("refuses a photo whose byte above the limit arrives in a later chunk", async () => {
  const { accessToken } = await createUser();
  async function* generateChunks() {
    yield '--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';
    yield await createPaddedJpeg(MAX_PHOTO_BYTES);
    // The generator resumes once the route has read the photo, which it parses within this turn.
    await setImmediate();
    yield "x\r\n--boundary--\r\n";
  }

  const response = await api.app.inject({
    method: "POST",
    url: "/photos",
    headers: {
      authorization: `Bearer ${accessToken}`,
      "content-type": "multipart/form-data; boundary=boundary"
    },
    payload: Readable.from(generateChunks(), { objectMode: false })
  });

  assert.equal(response.statusCode, 413);
});

test("refuses a photoUrl that another user uploaded", async () => {
  const { recipient, message } = await createPhotoMessageFixture();

  await assert.rejects(recipient.chat.sendMessage({ photoUrl: message.photoUrl }), {
    code: "PHOTO_NOT_OWNED"
  });
});

test("refuses a chat photo without a token", async () => {
  const { message } = await createPhotoMessageFixture();

  assert.equal((await anonymous.get(message.photoUrl)).status, 401);
});

test("refuses an event chat photo after cancellation", async () => {
  const { recipient, message } = await createPhotoMessageFixture();

  await cancelBooking(recipient);

  assert.equal((await recipient.attendee.get(message.photoUrl)).status, 404);
});
