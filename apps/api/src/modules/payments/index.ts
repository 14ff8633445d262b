export { requireNoPendingPayment } from "./application/openPayment.ts";
export { sumHeldCash } from "./application/readCashLedger.ts";
export { reconcilePaymentsJob } from "./application/reconcilePayments.ts";
export { creditBankPayment } from "./application/recordBankPayment.ts";
export { collectCash, recordCashPayment } from "./application/recordCashPayment.ts";
export { recordOpeningBalances } from "./application/settlement.ts";
export { resolvePendingPayment } from "./application/syncCardPayment.ts";
export { formatReceiptNo } from "./domain/formatReceiptNo.ts";
export { registerBankPaymentRoutes } from "./http/bankPaymentRoutes.ts";
export { registerCashLedgerRoutes } from "./http/cashLedgerRoutes.ts";
export { registerGatewayRoutes } from "./http/gatewayRoutes.ts";
export { registerPaymentRoutes } from "./http/paymentRoutes.ts";
export { registerRefundRoutes } from "./http/refundRoutes.ts";
export { openingBalanceCentsColumn } from "./infrastructure/cashAccountRepository.ts";
export { createHyperswitchGateway } from "./infrastructure/hyperswitchGateway.ts";
export {
  findPendingPayment,
  listUnresolvedPaymentBookingIds,
  reassignPayments
} from "./infrastructure/paymentRepository.ts";
export { listReceipts } from "./infrastructure/receiptRepository.ts";
export { needsPaymentReview } from "./infrastructure/staffListRepository.ts";
export { payments, receipts, refunds } from "./infrastructure/tables.ts";
