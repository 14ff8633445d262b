/** The id by which the gateway knows a card payment's checkout. */
export function getCheckoutId(payment: { id: string; checkoutId: string | null }): string {
  return payment.checkoutId ?? payment.id;
}
