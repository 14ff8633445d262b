export { settleBankCreditsJob } from "./application/settleQueuedCredits.ts";
export { registerBankStatementRoutes } from "./http/bankStatementRoutes.ts";
