export { registerAccountDeletionRoutes } from "./http/accountDeletionRoutes.ts";
