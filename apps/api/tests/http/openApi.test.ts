import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { buildOpenApiDocument } from "../../scripts/buildOpenApiDocument.ts";
import { formatOpenApiDocument } from "../../scripts/formatOpenApiDocument.ts";
import { api } from "../support/harness.ts";

const generatedText = formatOpenApiDocument(await buildOpenApiDocument(api.dependencies));
const { paths, components, security } = JSON.parse(generatedText);

test("docs/openapi.json is current", () => {
  const storedText = readFileSync(new URL("../../../../docs/openapi.json", import.meta.url), "utf8");

  assert.ok(storedText === generatedText, "docs/openapi.json is out of date: run `npm run openapi`");
});

test("defines every schema that it references", () => {
  const referencedNames = generatedText.match(/(?<="\$ref":"#\/components\/schemas\/)[^"]+/g);

  assert.deepEqual(new Set(referencedNames), new Set(Object.keys(components.schemas)));
});

test("requires the bearer token except on public routes", () => {
  assert.deepEqual(paths["/me"].get.security ?? security, [{ accessToken: [] }]);
  assert.deepEqual(paths["/auth/login"].post.security, []);
});
