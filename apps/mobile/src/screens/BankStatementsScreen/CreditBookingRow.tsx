import type { CreditBooking } from "@rueda/shared/schemas/bankStatements";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/ui/ListRow";
import { useFormatters } from "../../i18n/useFormatters";

type CreditBookingRowProps = Omit<ComponentProps<typeof ListRow>, "title" | "subtitle"> & {
  booking: CreditBooking;
};

export function CreditBookingRow({ booking, ...rowProps }: CreditBookingRowProps) {
  const { t } = useTranslation(["bankStatements", "booking", "manage"]);
  const { formatMoney } = useFormatters();
  const { attendeeName, reference, eventName, status, outstandingCents } = booking;
  const balance =
    outstandingCents > 0
      ? t("owes", { amount: formatMoney(outstandingCents) })
      : t(`booking:statuses.${status}`);

  return (
    <ListRow
      {...rowProps}
      title={attendeeName || t("manage:deletedAccount")}
      subtitle={`${reference} · ${balance}\n${eventName}`}
    />
  );
}
