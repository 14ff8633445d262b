import type { Guest } from "@rueda/shared/schemas/checkIn";
import Banknote from "lucide-react-native/icons/banknote";
import Gift from "lucide-react-native/icons/gift";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

/** The room option, the booked extras and the outstanding balance. */
export function GuestDetails({ guest }: { guest: Guest }) {
  const { t } = useTranslation(["entry", "events"]);
  const { formatMoney } = useFormatters();

  const extraLines = guest.extras.map(
    ({ name, size, qty }) => `${qty} × ${size ? t("events:extraWithSize", { name, size }) : name}`
  );

  return (
    <ListGroup>
      <ListRow
        icon={Ticket}
        tone="neutral"
        title={t(`events:roomTypes.${guest.roomType}`)}
        subtitle={guest.reference}
      />
      {extraLines.length > 0 && (
        <ListRow icon={Gift} title={extraLines.join("\n")} subtitle={t("guest.handOver")} />
      )}
      {guest.outstandingCents > 0 && (
        <ListRow
          icon={Banknote}
          tone="danger"
          title={t("guest.outstanding", { amount: formatMoney(guest.outstandingCents) })}
        />
      )}
    </ListGroup>
  );
}
