import type { BankMethod, PaymentAccounts } from "../schemas/organiser.ts";

export function isBankMethod(method: string): method is BankMethod {
  return method === "bank_transfer" || method === "bizum";
}

export function isBankMethodConfigured(accounts: PaymentAccounts, method: BankMethod): boolean {
  return (method === "bizum" ? accounts.bizumPhone : accounts.iban) !== null;
}

/** The printed form, in groups of four characters. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, "$& ");
}

interface CreditTransfer {
  accountHolder: string;
  iban: string;
  amountCents: number;
  paymentReferences: string[];
}

/** The text of an EPC QR code (EPC069-12, version 002, UTF-8), from which a bank app fills in a transfer. */
export function buildEpcPayload({
  accountHolder,
  iban,
  amountCents,
  paymentReferences
}: CreditTransfer): string {
  const bic = "";
  const purposeCode = "";
  const amount = `EUR${(amountCents / 100).toFixed(2)}`;
  // The structured field holds one reference. Several go into the free-text field that follows it.
  const remittanceLines =
    paymentReferences.length === 1 ? paymentReferences : ["", paymentReferences.join(" ")];
  return ["BCD", "002", "1", "SCT", bic, accountHolder, iban, amount, purposeCode, ...remittanceLines].join(
    "\n"
  );
}
