export { CHECKOUT_TTL_MINUTES, reconcilePaymentsJob } from "./application/reconcilePayments.ts";
export { resolvePendingPayment } from "./application/syncCardPayment.ts";
export { formatReceiptNo } from "./domain/formatReceiptNo.ts";
export { registerCashLedgerRoutes } from "./http/cashLedgerRoutes.ts";
export { registerGatewayRoutes } from "./http/gatewayRoutes.ts";
export { registerPaymentRoutes } from "./http/paymentRoutes.ts";
export { createHyperswitchGateway } from "./infrastructure/hyperswitchGateway.ts";
export { findPendingPayment } from "./infrastructure/paymentRepository.ts";
export { payments, receipts, refunds } from "./infrastructure/tables.ts";
