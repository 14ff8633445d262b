import assert from "node:assert/strict";
import { test } from "node:test";

import { errorStatuses } from "@rueda/shared/errors";
import { MAX_JSON_BODY_BYTES } from "@rueda/shared/limits";

import { api, createBookingFixture } from "../support/harness.ts";

function buildPost(body, contentType = "application/json") {
  return { method: "POST", headers: { "content-type": contentType }, body };
}

for (const [description, path, options, expectedCode = "VALIDATION_FAILED"] of [
  ["an invalid percent-encoding", "/events/%E0%A4%A"],
  ["an over-long parameter", `/events/${"a".repeat(500)}`],
  ["over-long headers", "/health", { headers: { "x-padding": "a".repeat(20_000) } }],
  ["an unknown HTTP method", "/health", { method: "UNKNOWN" }],
  ["an unknown route", "/unknown", {}, "NOT_FOUND"],
  ["a method that the route does not have", "/health", { method: "DELETE" }, "NOT_FOUND"],
  ["a request to /ws without an upgrade", "/ws"],
  ["an empty body where one is required", "/auth/login", buildPost("")],
  ["truncated JSON", "/auth/login", buildPost('{"email":')],
  ["invalid UTF-8", "/auth/login", buildPost(Buffer.from([0x22, 0xff, 0x22]))],
  ["a __proto__ key", "/auth/login", buildPost('{"email":"a@rueda.test","password":"a","__proto__":{}}')],
  ["an unsupported content type", "/auth/login", buildPost("<login/>", "application/xml")],
  ["a malformed content type", "/auth/login", buildPost("{}", ";")],
  [
    "an over-limit body",
    "/auth/login",
    buildPost(`"${"a".repeat(MAX_JSON_BODY_BYTES)}"`),
    "PAYLOAD_TOO_LARGE"
  ]
]) {
  test(`answers ${description} with ${expectedCode}`, async () => {
    const response = await fetch(api.url + path, options);

    const { error } = await response.json();
    assert.equal(response.status, errorStatuses[expectedCode]);
    assert.equal(error.code, expectedCode);
    assert.match(error.message, /\S/);
  });
}

test("accepts an empty JSON body on a route that takes none", async () => {
  const { attendee, booking } = await createBookingFixture();
  const headers = { "content-type": "application/json", authorization: `Bearer ${attendee.accessToken}` };

  const response = await fetch(`${api.url}/bookings/${booking.id}/cancellation-request`, {
    method: "POST",
    headers
  });

  assert.equal(response.status, 200);
});

for (const path of ["/health", "/me", "/unknown"]) {
  test(`sends the security headers for ${path}`, async () => {
    const { headers } = await fetch(api.url + path);

    assert.partialDeepStrictEqual(Object.fromEntries(headers), {
      "content-security-policy": "default-src 'none';frame-ancestors 'none'",
      "strict-transport-security": "max-age=31536000; includeSubDomains",
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer"
    });
  });
}
