import assert from "node:assert/strict";
import { test } from "node:test";

import { anonymous, createBookingFixture, createEventFixture } from "../support/harness.ts";

const description = "Three days of salsa by the sea. ".repeat(50).trim();
const { attendee, event } = await createBookingFixture({
  eventFixture: await createEventFixture({ description }),
  paidCents: 100
});

test("forbids caching a response", async () => {
  assert.equal((await attendee.fetchResponse("GET", "/me")).headers.get("cache-control"), "no-store");
});

test("forbids caching a refusal", async () => {
  assert.equal((await anonymous.fetchResponse("GET", "/me")).headers.get("cache-control"), "no-store");
});

test("compresses a large response", async () => {
  const response = await attendee.fetchResponse("GET", `/events/${event.id}`);

  assert.equal(response.headers.get("content-encoding"), "gzip");
  assert.equal((await response.json()).data.description, description);
});

test("does not compress a response that holds an entry code", async () => {
  const response = await attendee.fetchResponse("GET", "/me/bookings");

  assert.equal(response.headers.get("content-encoding"), null);
  assert.ok(Number(response.headers.get("content-length")) > description.length);
});

test("forbids framing a response or running scripts in it", async () => {
  const { headers } = await anonymous.fetchResponse("GET", "/config");

  assert.equal(headers.get("content-security-policy"), "default-src 'none';frame-ancestors 'none'");
});

test("forbids sniffing the type of the response to an unknown route", async () => {
  const { headers } = await anonymous.fetchResponse("GET", "/unknown");

  assert.equal(headers.get("x-content-type-options"), "nosniff");
});
