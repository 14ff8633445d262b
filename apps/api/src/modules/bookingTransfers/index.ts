export { withdrawBookingTransfer } from "./application/withdrawTransfers.ts";
export { registerTransferRoutes } from "./http/transferRoutes.ts";
export { withdrawUserTransfers } from "./infrastructure/transferRepository.ts";
