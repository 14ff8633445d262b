import assert from "node:assert/strict";
import { test } from "node:test";

import { z } from "zod";

import { compileSerializer } from "../../src/http/compileSerializer.ts";

const schema = z.object({ users: z.array(z.object({ name: z.string() })) });
const serializeResponse = compileSerializer({ schema, method: "GET", url: "/users" });

test("removes a nested field that the schema lacks", () => {
  const response = { users: [{ name: "Ana", passwordHash: "secret" }] };

  assert.equal(serializeResponse(response), '{"users":[{"name":"Ana"}]}');
});

test("fails with status 500 when a field is missing", () => {
  assert.throws(() => serializeResponse({ users: [{}] }), { statusCode: 500 });
});
