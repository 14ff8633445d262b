import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { buildEpcPayload, formatIban } from "@rueda/shared/rules/bankDetails";
import { getMinPaymentCents } from "@rueda/shared/rules/bookingBalance";
import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { BankMethod, PaymentAccounts } from "@rueda/shared/schemas/organiser";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { Banner } from "../ui/Banner";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { CompanionSwitch } from "./CompanionSwitch";
import { CopyRow } from "./CopyRow";
import { EpcQrCode } from "./EpcQrCode";
import { PaymentBreakdown } from "./PaymentBreakdown";
import { PaymentReportButton } from "./PaymentReportButton";
import { usePaymentSelection } from "./usePaymentSelection";

/** A Bizum's message has at most 35 characters. */
const MAX_BIZUM_REFERENCE_COUNT = 3;

interface TransferDetailsProps {
  booking: Booking;
  companions: Booking[];
  method: BankMethod;
  accounts: PaymentAccounts;
}

export function TransferDetails({ booking, companions, method, accounts }: TransferDetailsProps) {
  const { t } = useTranslation("payments");
  const { formatAmountInput, formatMoney, formatPrice } = useFormatters();
  const selection = usePaymentSelection(
    booking,
    companions,
    method === "bizum" ? MAX_BIZUM_REFERENCE_COUNT : undefined
  );

  const { accountHolder, iban, bizumPhone } = accounts;
  const bankAccount =
    method === "bank_transfer" && accountHolder && iban ? { accountHolder, iban } : undefined;
  const amountCents = selection.totalCents;
  const selectedBookings = selection.parts.map((part) => part.booking);
  const paymentReferences = selectedBookings.map((selected) => selected.paymentReference);
  const minimumCents = getMinPaymentCents(booking);

  return (
    <>
      <CompanionSwitch selection={selection} />
      <PaymentBreakdown selection={selection} />
      {selection.isTruncated && <Banner message={t("transfer.bizumLimit")} />}
      <Stack gap="xs">
        <CopyRow
          label={t("transfer.amount")}
          value={formatMoney(amountCents)}
          clipboardText={formatAmountInput(amountCents)}
        />
        {bankAccount && (
          <>
            <CopyRow label={t("transfer.accountHolder")} value={bankAccount.accountHolder} />
            <CopyRow
              label={t("transfer.iban")}
              value={formatIban(bankAccount.iban)}
              clipboardText={bankAccount.iban}
            />
          </>
        )}
        {method === "bizum" && bizumPhone !== null && (
          <CopyRow
            label={t("transfer.bizumPhone")}
            value={formatPhoneNumber(bizumPhone)}
            clipboardText={bizumPhone.replace("+34", "")}
          />
        )}
        <CopyRow label={t("transfer.reference")} value={paymentReferences.join(" ")} />
        <Text variant="caption" color="textMuted">
          {t(paymentReferences.length > 1 ? "transfer.groupReferenceHint" : "transfer.referenceHint")}
        </Text>
        {minimumCents > MIN_PAYMENT_CENTS && !selection.hasCompanionParts && (
          <Text variant="caption" color="textMuted">
            {t("pay.minimumHint", { amount: formatPrice(minimumCents) })}
          </Text>
        )}
      </Stack>
      {bankAccount && (
        <EpcQrCode payload={buildEpcPayload({ ...bankAccount, amountCents, paymentReferences })} />
      )}
      <PaymentReportButton bookings={selectedBookings} />
    </>
  );
}
