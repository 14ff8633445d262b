export { deleteOldChangesJob } from "./application/deleteOldChanges.ts";
export { readNewAccountChanges } from "./application/readChanges.ts";
export { registerChangeRoutes } from "./http/changeRoutes.ts";
export { migrateWithChangeTriggers } from "./infrastructure/changeTriggers.ts";
export { registerChangeFrames } from "./realtime/changeFrames.ts";
