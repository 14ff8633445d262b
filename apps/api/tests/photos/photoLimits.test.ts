import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";

import { MAX_PHOTO_BYTES } from "@rueda/shared/limits";
import { eq, getTableName } from "drizzle-orm";
import { noop, snakeCase } from "es-toolkit";
import sharp from "sharp";

import { photoUrlColumns } from "../../src/modules/photoCleanup/infrastructure/photoUrlColumns.ts";
import { UploadBudget } from "../../src/modules/photos/http/UploadBudget.ts";
import { getPhotoId, photos } from "../../src/modules/photos/index.ts";
import { createPhotoStream } from "../../src/modules/photos/infrastructure/createPhotoStream.ts";
import { advanceClock, api, createUser, database, requireData, runJob } from "../support/harness.ts";

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "orange" } });
}

async function uploadImage(user, image) {
  return user.uploadFile("/photos", await image.toBuffer(), "photo");
}

/** Noise compresses badly, so the stored JPEG spans several chunks. */
async function uploadNoise(user) {
  const noise = sharp(randomBytes(600 * 600 * 3), { raw: { width: 600, height: 600, channels: 3 } });
  const { photoUrl } = await requireData(uploadImage(user, noise.jpeg({ quality: 100 })));
  const [row] = await database
    .select()
    .from(photos)
    .where(eq(photos.id, getPhotoId(photoUrl)));
  return { photoUrl, ...row };
}

async function isPhotoStored({ id }) {
  return (await database.$count(photos, eq(photos.id, id))) === 1;
}

/** Starts an upload of the largest size that never ends. */
function startStalledUpload(budget, userId) {
  return budget.runUpload({ userId, byteCount: MAX_PHOTO_BYTES }, () => new Promise(noop));
}

test("rejects an edge above 16,384 pixels whatever the area", async () => {
  const { error } = await uploadImage(await createUser(), createImage(400_000, 2).png());

  assert.partialDeepStrictEqual(error, { code: "PHOTO_EDGE_TOO_LONG", details: { limitPixels: 16_384 } });
});

for (const [description, image, limitMegapixels] of [
  ["an AVIF", createImage(2_501, 2_000).avif({ effort: 0 }), 5],
  ["a progressive JPEG", createImage(4_000, 3_251).jpeg({ progressive: true }), 13],
  ["a WebP", createImage(4_000, 3_251).webp({ effort: 0 }), 13]
]) {
  test(`rejects ${description} above ${limitMegapixels} megapixels`, async () => {
    const { error } = await uploadImage(await createUser(), image);

    assert.partialDeepStrictEqual(error, { code: "PHOTO_RESOLUTION_TOO_HIGH", details: { limitMegapixels } });
  });
}

test("refuses an upload beyond the process's budget", async () => {
  const budget = new UploadBudget();
  for (const userId of ["ana", "bea", "carla", "dora"]) void startStalledUpload(budget, userId);

  await assert.rejects(startStalledUpload(budget, "eva"), { code: "SERVER_BUSY" });
});

test("refuses an upload beyond one account's share of the budget", async () => {
  const budget = new UploadBudget();
  void startStalledUpload(budget, "ana");
  void startStalledUpload(budget, "ana");

  await assert.rejects(startStalledUpload(budget, "ana"), { code: "SERVER_BUSY" });
});

test("returns a failed upload's bytes to the budget", async () => {
  const user = await createUser();
  const uploadLargeText = () => user.uploadFile("/photos", "x".repeat(MAX_PHOTO_BYTES), "photo");
  await uploadLargeText();
  await uploadLargeText();

  assert.equal((await uploadLargeText()).error.code, "PHOTO_INVALID");
});

test("refuses an upload once the account's photos reach the quota", async (testContext) => {
  testContext.mock.property(api.dependencies.settings, "photoQuotaMegabytes", 0.1);
  const user = await createUser();
  await uploadNoise(user);

  const { error } = await uploadImage(user, createImage(10, 10).png());

  assert.equal(error.code, "PHOTO_QUOTA_EXCEEDED");
});

test("serves a photo of several chunks unchanged", async () => {
  const user = await createUser();
  const { photoUrl, full } = await uploadNoise(user);

  const response = await user.fetchResponse("GET", photoUrl);

  assert.ok(full.equals(await response.bytes()));
});

test("holds one chunk for a download that is not read", async () => {
  const { id, full } = await uploadNoise(await createUser());
  const stream = createPhotoStream(database, { id, size: "full", byteCount: full.length });

  await once(stream, "readable");

  assert.deepEqual([stream.readableLength, stream.read().length], [1, 64 * 1024]);
});

test("deletes an upload that is still unused after seven days", async () => {
  const photo = await uploadNoise(await createUser());

  advanceClock({ days: 7, minutes: 1 });
  await runJob("delete-unused-photos");

  assert.equal(await isPhotoStored(photo), false);
});

test("keeps an unused upload for six days", async () => {
  const photo = await uploadNoise(await createUser());

  advanceClock({ days: 6 });
  await runJob("delete-unused-photos");

  assert.equal(await isPhotoStored(photo), true);
});

test("keeps a photo that is in use", async () => {
  const user = await createUser();
  const photo = await uploadNoise(user);
  await requireData(user.patch("/me", { photoUrl: photo.photoUrl }));

  advanceClock({ days: 30 });
  await runJob("delete-unused-photos");

  assert.equal(await isPhotoStored(photo), true);
});

test("the cleanup checks every column that holds a photo URL", async () => {
  const { rows } = await database.execute(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and column_name like '%photo\\_url'`);

  const knownNames = photoUrlColumns.map(({ table, name }) => `${getTableName(table)}.${snakeCase(name)}`);
  assert.deepEqual(knownNames.sort(), rows.map(({ name }) => name).sort());
});
