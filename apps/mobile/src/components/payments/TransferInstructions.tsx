import { isBankMethod } from "@rueda/shared/rules/bankDetails";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePaymentAccountsQuery } from "../../hooks/payments/usePaymentAccountsQuery";
import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import { Card } from "../ui/Card";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { QueryView } from "../ui/query/QueryView";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Text } from "../ui/Text";
import { paymentMethodIcons } from "./paymentMethodIcons";
import { TransferDetails } from "./TransferDetails";

interface TransferInstructionsProps {
  booking: Booking;
  /** The other bookings that the same transfer can cover. */
  companions: Booking[];
}

function isPaymentDue({ status, overdueCents }: Booking): boolean {
  return status === "pending" || overdueCents > 0;
}

/**
 * How to pay by transfer or Bizum, offline too. It is collapsed unless the booking has one of these methods and
 * a payment is due, so that the bank's QR code is not mistaken for the entry code. It renders nothing without
 * an account or a balance.
 */
export function TransferInstructions({ booking, companions }: TransferInstructionsProps) {
  const { t } = useTranslation("payments");
  const methods = usePaymentMethods().filter(isBankMethod);
  const accountsQuery = usePaymentAccountsQuery([booking, ...companions]);
  const [selectedMethod, setSelectedMethod] = useState<Booking["method"]>();

  const [firstMethod] = methods;
  if (!accountsQuery || !firstMethod) return null;

  const title = t(methods.length > 1 ? "transfer.titles.both" : `transfer.titles.${firstMethod}`);
  const bookedMethod = methods.find((value) => value === booking.method);
  const defaultMethod = [booking, ...companions].some(isPaymentDue) ? bookedMethod : undefined;
  const method = methods.find((value) => value === selectedMethod) ?? defaultMethod;
  if (!method) {
    return (
      <ListGroup>
        <ListRow
          icon={paymentMethodIcons[bookedMethod ?? firstMethod]}
          title={title}
          onPress={() => setSelectedMethod(bookedMethod ?? firstMethod)}
        />
      </ListGroup>
    );
  }

  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {methods.length > 1 && (
        <SegmentedControl
          options={methods.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={method}
          onChange={setSelectedMethod}
        />
      )}
      <QueryView query={accountsQuery}>
        {(accounts) => (
          <TransferDetails booking={booking} companions={companions} method={method} accounts={accounts} />
        )}
      </QueryView>
    </Card>
  );
}
