import assert from "node:assert/strict";
import { test } from "node:test";

import { errorStatuses } from "@rueda/shared/errors";
import { difference, xor } from "es-toolkit";

import { frameCases } from "./cases/frameCases.ts";
import { createEventScenario, everyone } from "./support/actors.ts";
import { exchangeFrame } from "./support/exchangeFrame.ts";
import { registeredFrameTypes } from "./support/registeredRoutes.ts";

test("every registered frame type has a case", () => {
  const coveredTypes = Object.keys(frameCases).map((name) => name.split(" ")[0]);

  assert.deepEqual(xor(registeredFrameTypes, coveredTypes), []);
});

for (const [name, { allowed, buildFrame }] of Object.entries(frameCases)) {
  test(`${name} allows only ${allowed.join(", ")}`, async () => {
    const scenario = await createEventScenario();
    const sendAs = (actorName) =>
      exchangeFrame(scenario[actorName], buildFrame(scenario, scenario[actorName]));

    for (const actorName of difference(everyone, allowed)) {
      assert.ok(
        [401, 403, 404].includes(errorStatuses[await sendAs(actorName)]),
        `${actorName} was not refused`
      );
    }
    for (const actorName of allowed) {
      assert.equal(await sendAs(actorName), undefined, `${actorName} was not allowed`);
    }
  });
}
