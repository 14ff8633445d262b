import assert from "node:assert/strict";
import { test } from "node:test";

import { difference, xor } from "es-toolkit";

import { routeCases } from "./cases/routeCases.ts";
import { everyone } from "./support/actors.ts";
import { registeredRoutes } from "./support/registeredRoutes.ts";
import { prepareRequest, sendRequest } from "./support/requests.ts";
import { recordWrites } from "./support/writeLog.ts";

async function assertRefused(route, { scenario, request }, actorName) {
  const { result, changedTables } = await recordWrites(() =>
    sendRequest(scenario[actorName], route, request)
  );
  const expectedStatuses =
    actorName === "anonymous" ? [routeCases[route].anonymousStatus ?? 401] : [403, 404];
  assert.ok(expectedStatuses.includes(result.statusCode), `${actorName} was not refused: ${result.body}`);
  assert.deepEqual(changedTables, [], `the refused request of ${actorName} changed ${changedTables}`);
}

async function assertAllowed(route, { scenario, request }, actorName) {
  const { statusCode, body } = await sendRequest(scenario[actorName], route, request);
  assert.equal(statusCode, routeCases[route].expectedStatus ?? 200, `${actorName} was not allowed: ${body}`);
}

test("every registered route has a case", () => {
  const coveredRoutes = Object.keys(routeCases).map((name) => name.split(" (")[0]);

  // frameAuthorization.test.ts covers the WebSocket.
  assert.deepEqual(xor([...registeredRoutes.keys()], coveredRoutes), ["GET /ws"]);
});

for (const [route, routeCase] of Object.entries(routeCases)) {
  const { allowed } = routeCase;

  test(`${route} allows only ${allowed.join(", ")}`, async () => {
    const [firstActorName, ...otherActorNames] = allowed;
    const prepared = await prepareRequest(routeCase, firstActorName);

    for (const actorName of difference(everyone, allowed)) await assertRefused(route, prepared, actorName);
    await assertAllowed(route, prepared, firstActorName);
    for (const actorName of otherActorNames) {
      await assertAllowed(
        route,
        route.startsWith("GET") ? prepared : await prepareRequest(routeCase, actorName),
        actorName
      );
    }
  });
}
