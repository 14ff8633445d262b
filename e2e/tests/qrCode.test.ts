import assert from "node:assert/strict";
import { after, test } from "node:test";

import { requireData } from "@rueda/dev-api/client/ApiClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import jsQR from "jsqr";
import sharp from "sharp";

import { signIn } from "../support/pageSteps.ts";
import { startBrowserApp } from "../support/startBrowserApp.ts";

const app = await startBrowserApp();
after(() => app.close());

const attendee = await UserClient.signIn(app.api.url, testLogins.attendee);
const [booking] = await requireData(attendee.get("/me/bookings"));
const page = await app.openPage({ colorScheme: "dark", deviceScaleFactor: 2 });
await signIn(page, testLogins.attendee);
await page.goto(`/bookings/${booking.id}/qr`);
const codeElement = page.getByRole("img", { name: "Your entry code" });
await codeElement.waitFor();

/** Reads dark modules on a light background only, as many scanners do. */
async function decodeQrCode(png) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: "dontInvert" });
}

test("a dark-theme screenshot of the QR screen decodes to qrToken", async () => {
  const { data } = await decodeQrCode(await page.screenshot());

  assert.equal(data, booking.qrToken);
});

test("the QR code has a quiet zone of four modules", async () => {
  const { version, location } = await decodeQrCode(await codeElement.screenshot());

  const moduleCount = 17 + 4 * version;
  const moduleWidth = (location.topRightCorner.x - location.topLeftCorner.x) / moduleCount;
  assert.equal(Math.round(location.topLeftCorner.x / moduleWidth), 4);
});
