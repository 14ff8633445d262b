import type { Event } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { EventSummary } from "../../components/events/EventSummary";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import { useFormatters } from "../../i18n/useFormatters";

export function DetailsCard({ event }: { event: Event }) {
  const { t } = useTranslation("manage");
  const { formatDate, formatNumber } = useFormatters();

  return (
    <Card>
      <EventSummary event={event} />
      <DetailRow label={t("eventForm.maxInstalments")} value={formatNumber(event.maxInstalments)} />
      <DetailRow label={t("eventForm.lastDueDate")} value={formatDate(event.lastDueDate)} />
      <Button
        label={t("editor.editDetails")}
        icon={Pencil}
        variant="secondary"
        isCompact
        onPress={() => router.push(`/manage/events/${event.id}/details`)}
      />
    </Card>
  );
}
