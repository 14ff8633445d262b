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

/**
 * How to pay by transfer or Bizum, offline too. It starts collapsed for a booking with another method, and
 * renders nothing without an account or a balance.
 */
export function TransferInstructions({ booking, companions }: TransferInstructionsProps) {
  const { t } = useTranslation("payments");
  const methods = usePaymentMethods().filter(isBankMethod);
  const accountsQuery = usePaymentAccountsQuery([booking, ...companions]);
  const [selectedMethod, setSelectedMethod] = useState(booking.method);

  const [firstMethod] = methods;
  if (!accountsQuery || !firstMethod) return null;

  const title = t(methods.length > 1 ? "transfer.titles.both" : `transfer.titles.${firstMethod}`);
  const method = methods.find((value) => value === selectedMethod);
  if (!method) {
    return (
      <ListGroup>
        <ListRow
          icon={paymentMethodIcons[firstMethod]}
          title={title}
          onPress={() => setSelectedMethod(firstMethod)}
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
