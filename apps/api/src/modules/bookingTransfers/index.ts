export { registerTransferRoutes } from "./http/transferRoutes.ts";
export { withdrawBookingTransfer, withdrawUserTransfers } from "./infrastructure/transferRepository.ts";
