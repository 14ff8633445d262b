export { replaceBookingHolder } from "./application/replaceBookingHolder.ts";
export { withdrawBookingTransfer, withdrawUserTransfers } from "./application/withdrawTransfers.ts";
export { registerTransferRoutes } from "./http/transferRoutes.ts";
