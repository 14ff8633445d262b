import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import sharp from "sharp";

import { anonymous, createEventFixture, createUser, requireData } from "../support/harness.ts";

function createPng(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: "orange" } })
    .png()
    .toBuffer();
}

async function createPhotoFixture(profile) {
  const owner = await createUser(profile);
  const { photoUrl } = await requireData(owner.uploadFile("/photos", await createPng(), "photo.png"));
  return { owner, photoUrl };
}

async function getPhotoStatus(client, photoUrl) {
  return (await client.fetchResponse("GET", photoUrl)).status;
}

test("serves an upload as a JPEG of at most 1,600 pixels", async () => {
  const owner = await createUser();
  const { photoUrl } = await requireData(
    owner.uploadFile("/photos", await createPng(3_200, 800), "wide.png")
  );

  const response = await owner.fetchResponse("GET", photoUrl);

  assert.partialDeepStrictEqual(await sharp(await response.bytes()).metadata(), {
    format: "jpeg",
    width: 1_600,
    height: 400
  });
});

const invalidFiles = {
  "an empty file": "",
  "a text file": "not an image",
  "an SVG": '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  "a truncated PNG": (await createPng(900, 900)).subarray(0, 200)
};
for (const [description, content] of Object.entries(invalidFiles)) {
  test(`rejects ${description}`, async () => {
    const response = await (await createUser()).uploadFile("/photos", content, "photo.jpg");

    assert.equal(response.error.code, "PHOTO_INVALID");
  });
}

test("rejects more than 64 megapixels, naming the limit", async () => {
  const response = await (
    await createUser()
  ).uploadFile("/photos", await createPng(8_001, 8_000), "huge.png");

  assert.match(response.error.message, /64 megapixels/);
});

test("hides an unused upload from other users", async () => {
  const { photoUrl } = await createPhotoFixture();

  assert.equal(await getPhotoStatus(await createUser(), photoUrl), 404);
});

test("serves a profile photo to anyone who has its URL", async () => {
  const { owner, photoUrl } = await createPhotoFixture();

  await owner.patch("/me", { photoUrl });

  assert.equal(await getPhotoStatus(anonymous, photoUrl), 200);
});

test("refuses another user's upload as a profile photo", async () => {
  const { photoUrl } = await createPhotoFixture();

  const response = await (await createUser()).patch("/me", { photoUrl });

  assert.equal(response.error.code, "PHOTO_NOT_OWNED");
});

test("deletes a profile photo that is removed", async () => {
  const { owner, photoUrl } = await createPhotoFixture();
  await owner.patch("/me", { photoUrl });

  await owner.patch("/me", { photoUrl: null });

  assert.equal(await getPhotoStatus(owner, photoUrl), 404);
});

test("deletes the profile photo with its account", async () => {
  const { owner, photoUrl } = await createPhotoFixture();
  await owner.patch("/me", { photoUrl });

  await owner.delete("/me", { password: TEST_PASSWORD });

  assert.equal(await getPhotoStatus(await createUser(), photoUrl), 404);
});

test("keeps an event's cover when its uploader's account is deleted", async () => {
  const { owner, photoUrl } = await createPhotoFixture({ role: "staff" });
  const { event } = await createEventFixture();
  await owner.patch(`/events/${event.id}`, { coverPhotoUrl: photoUrl });

  await requireData(owner.delete("/me", { password: TEST_PASSWORD }));

  assert.equal(await getPhotoStatus(anonymous, photoUrl), 200);
});
