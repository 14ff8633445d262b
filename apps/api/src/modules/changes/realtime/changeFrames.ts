import { readChangesFrameSchema } from "@rueda/shared/schemas/changes";

import type { Dependencies } from "../../../dependencies.ts";
import type { App } from "../../../http/routing.ts";
import { readChanges } from "../application/readChanges.ts";
import { ChangeNotifier } from "./ChangeNotifier.ts";

export function registerChangeFrames(app: App, dependencies: Dependencies): void {
  const notifier = new ChangeNotifier(dependencies);
  app.addHook("onReady", async () => notifier.start());
  app.addHook("onClose", () => notifier.stop());

  app.realtime.onFrame("read_changes", readChangesFrameSchema, async ({ cursor }, { user, connection }) => {
    // Watching starts first, so that a change that commits during the read is reported.
    notifier.watchConnection(connection);
    connection.sendFrame({
      type: "changes",
      ...(await readChanges(dependencies, { user, cursorText: cursor }))
    });
  });
}
