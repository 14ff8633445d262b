import assert from "node:assert/strict";
import { test } from "node:test";

import { errorStatuses } from "@rueda/shared/errors";
import { MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES } from "@rueda/shared/limits";
import * as fc from "fast-check";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import { database } from "../support/harness.ts";
import { routeCases } from "./cases/routeCases.ts";
import { checkMutations, listSchemaFields, SEED } from "./support/mutations.ts";
import { registeredRoutes } from "./support/registeredRoutes.ts";
import { prepareRequest, sendRequest } from "./support/requests.ts";
import { recordWrites } from "./support/writeLog.ts";

/** Returns a function that sends a mutation of the route's valid request, checks the outcome and returns the status. */
function createMutationChecker(route) {
  const actorName = routeCases[route].allowed.at(-1);
  let prepared;

  return async (mutateRequest) => {
    prepared ??= await prepareRequest(routeCases[route], actorName);
    const { scenario, request } = prepared;
    const { result, changedTables } = await recordWrites(() =>
      sendRequest(scenario[actorName], route, mutateRequest(request))
    );

    assert.ok(result.statusCode < 500, `status ${result.statusCode}`);
    if (result.statusCode >= 400) {
      assert.equal(errorStatuses[result.json().error.code], result.statusCode);
      assert.deepEqual(changedTables, []);
    } else if (changedTables.length > 0 && /^(POST|DELETE)/.test(route)) {
      // A repeat of an accepted request would stop at the idempotency check.
      prepared = undefined;
    }
    return result.statusCode;
  };
}

function listRequestFields({ params, querystring, body }) {
  const urlFields = [
    ...listSchemaFields(params, ["params"]),
    ...listSchemaFields(querystring, ["querystring"])
  ];
  return [...urlFields.filter(({ path }) => path.length > 1), ...listSchemaFields(body, ["body"])];
}

function mutateFile(mutateContent) {
  return (request) => ({
    ...request,
    file: { ...request.file, content: mutateContent(Buffer.from(request.file.content)) }
  });
}

for (const [route, schema] of registeredRoutes) {
  const fields = listRequestFields(schema);

  if (fields.length > 0) {
    test(`${route} answers malformed fields without a 5xx and stores nothing that it refuses`, () =>
      checkMutations(fields, createMutationChecker(route)));
  }

  if (schema.body) {
    test(`${route} refuses an over-limit body`, async () => {
      const padding = "a".repeat(MAX_JSON_BODY_BYTES);

      const status = await createMutationChecker(route)((request) => ({
        ...request,
        body: { ...request.body, padding }
      }));

      assert.equal(status, 413);
    });
  }

  if (schema.consumes) {
    test(`${route} answers corrupt files without a 5xx and stores nothing that it refuses`, async () => {
      const checkMutation = createMutationChecker(route);
      const property = fc.asyncProperty(fc.nat(), fc.uint8Array(), async (offset, bytes) => {
        await checkMutation(
          mutateFile((content) => Buffer.concat([content.subarray(0, offset % content.length), bytes]))
        );
      });

      await fc.assert(property, { seed: SEED, examples: [[0, new Uint8Array()]], numRuns: 40 });
    });

    test(`${route} refuses an over-limit file`, async () => {
      const status = await createMutationChecker(route)(mutateFile(() => Buffer.alloc(MAX_PHOTO_BYTES + 1)));

      assert.equal(status, 413);
    });
  }
}

test("the audit passes after every mutation", async () => {
  assert.deepEqual(await auditDatabase(database), []);
});
