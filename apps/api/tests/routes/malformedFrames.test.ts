import assert from "node:assert/strict";
import { test } from "node:test";

import { errorStatuses } from "@rueda/shared/errors";
import * as changeSchemas from "@rueda/shared/schemas/changes";
import * as chatSchemas from "@rueda/shared/schemas/chat";
import * as realtimeSchemas from "@rueda/shared/schemas/realtime";
import { camelCase, without } from "es-toolkit";

import { frameCases } from "./cases/frameCases.ts";
import { createEventScenario } from "./support/actors.ts";
import { exchangeFrame } from "./support/exchangeFrame.ts";
import { checkMutations, listSchemaFields } from "./support/mutations.ts";
import { recordWrites } from "./support/writeLog.ts";

const schemas = { ...realtimeSchemas, ...changeSchemas, ...chatSchemas };

for (const [name, { buildFrame }] of Object.entries(frameCases)) {
  test(`${name} answers malformed fields without a server error and stores nothing that it refuses`, async () => {
    const scenario = await createEventScenario();
    const fields = listSchemaFields(schemas[`${camelCase(name.split(" ")[0])}FrameSchema`], ["frame"]);

    await checkMutations(fields, async (mutateInput) => {
      const { frame = null } = mutateInput({ frame: buildFrame(scenario, scenario.staff) });
      const { result: errorCode, changedTables } = await recordWrites(() =>
        exchangeFrame(scenario.staff, frame)
      );
      if (!errorCode) return;

      assert.ok(errorStatuses[errorCode] < 500, errorCode);
      // The cursor of an earlier, accepted frame is written later, in a batch.
      assert.deepEqual(without(changedTables, "read_cursors"), []);
    });
  });
}
