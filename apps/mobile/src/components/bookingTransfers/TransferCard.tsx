import type { Transfer } from "@rueda/shared/schemas/bookingTransfers";
import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import { useTranslation } from "react-i18next";

import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { TransferActionButton } from "./TransferActionButton";

interface TransferCardProps {
  /** In state `offered` or `accepted`. */
  transfer: Transfer;
  viewer: "sender" | "recipient" | "staff";
}

const nextStates = {
  sender: { offered: ["withdrawn"], accepted: ["withdrawn"] },
  recipient: { offered: ["declined", "accepted"], accepted: ["declined"] },
  staff: { offered: ["rejected"], accepted: ["rejected", "approved"] }
} as const;

export function TransferCard({ transfer, viewer }: TransferCardProps) {
  const { t } = useTranslation("changes");
  const { formatMoney } = useFormatters();
  const formatOption = useOptionFormatter();
  const openState = transfer.state === "offered" ? "offered" : "accepted";
  const isIncomingOffer = viewer === "recipient" && openState === "offered";

  return (
    <Card>
      <Row>
        <IconTile icon={ArrowRightLeft} tone={isIncomingOffer ? "accent" : "info"} />
        <Stack gap="none" flex>
          <Text variant="bodyStrong">
            {isIncomingOffer ? t("transfer.incoming") : t(`transfer.states.${openState}`)}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
          >{`${transfer.eventName} · ${formatOption(transfer)}`}</Text>
        </Stack>
      </Row>
      {viewer !== "sender" && <DetailRow label={t("transfer.from")} value={transfer.fromName} />}
      {viewer !== "recipient" && (
        <DetailRow label={t("transfer.to")} value={transfer.toName ?? transfer.toEmail} />
      )}
      <DetailRow label={t("leftToPay")} value={formatMoney(transfer.outstandingCents)} />
      {viewer === "staff" && transfer.refundDueCents > 0 && (
        <Banner
          tone="accent"
          message={t("errors.TRANSFER_REFUND_DUE", { refundDueCents: formatMoney(transfer.refundDueCents) })}
          action={{
            label: t("transfer.openBooking"),
            onPress: () => router.push(`/manage/bookings/${transfer.bookingId}`)
          }}
        />
      )}
      <Row gap="sm">
        {nextStates[viewer][openState].map((state) => (
          <TransferActionButton key={`${transfer.id}:${state}`} transfer={transfer} state={state} />
        ))}
      </Row>
    </Card>
  );
}
