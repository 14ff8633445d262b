export { completeAccountDeletionsJob } from "./application/completeAccountDeletions.ts";
export { registerAccountDeletionRoutes } from "./http/accountDeletionRoutes.ts";
export { registerDeletionPageRoutes } from "./http/deletionPageRoutes.ts";
