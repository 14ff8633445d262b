import type { Booking } from "@rueda/shared/schemas/bookings";
import type { RefundEntry } from "@rueda/shared/schemas/payments";
import { compact } from "es-toolkit";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Undo2 from "lucide-react-native/icons/undo-2";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useVoidRefundEntryMutation } from "../../api/refundsApi";
import { useFormatters } from "../../i18n/useFormatters";
import { Badge } from "../ui/Badge";
import { IconButton } from "../ui/IconButton";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { VoidSheet } from "./VoidSheet";

const kindIcons = { refund: HandCoins, retained: Wallet };

/** For staff, who can void a wrong entry. Renders nothing without entries. */
export function RefundEntrySection({ booking, entries }: { booking: Booking; entries: RefundEntry[] }) {
  const { t } = useTranslation("payments");
  const { formatDateTime, formatMoney } = useFormatters();
  const [voidRefundEntry] = useVoidRefundEntryMutation();
  const [entryToVoid, setEntryToVoid] = useState<RefundEntry>();
  if (entries.length === 0) return null;

  function renderEntry(entry: RefundEntry) {
    const amount = formatMoney(entry.amountCents);
    return (
      <ListRow
        key={entry.id}
        icon={kindIcons[entry.kind]}
        tone={entry.voidedAt ? "neutral" : "info"}
        title={`${amount} · ${t(`refunds.kinds.${entry.kind}`)}`}
        subtitle={compact([entry.note, formatDateTime(entry.createdAt, booking.event.timeZone)]).join("\n")}
        trailing={
          entry.voidedAt ? (
            <Badge label={t("receipt.void")} tone="danger" />
          ) : (
            <IconButton
              icon={Undo2}
              color="textMuted"
              label={t("refunds.void", { amount })}
              onPress={() => setEntryToVoid(entry)}
            />
          )
        }
      />
    );
  }

  return (
    <Section title={t("refunds.entries")}>
      <ListGroup>{entries.map(renderEntry)}</ListGroup>
      {entryToVoid && (
        <VoidSheet
          booking={booking}
          title={t("refunds.voidTitle")}
          message={t("refunds.voidMessage")}
          amountCents={entryToVoid.amountCents}
          onVoid={(request) => voidRefundEntry({ ...request, entryId: entryToVoid.id }).unwrap()}
          onClose={() => setEntryToVoid(undefined)}
        />
      )}
    </Section>
  );
}
