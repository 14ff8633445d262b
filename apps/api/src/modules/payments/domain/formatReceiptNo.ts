export function formatReceiptNo(receiptNumber: number): string {
  return `R-${String(receiptNumber).padStart(6, "0")}`;
}
