import { useTranslation } from "react-i18next";

import { Badge } from "../ui/Badge";

const lowAvailabilityThreshold = 10;

export function AvailabilityBadge({ remainingCapacity }: { remainingCapacity: number }) {
  const { t } = useTranslation("events");
  if (remainingCapacity === 0) return <Badge label={t("full")} tone="danger" />;

  return (
    <Badge
      label={t("placesLeft", { count: remainingCapacity })}
      tone={remainingCapacity <= lowAvailabilityThreshold ? "accent" : "neutral"}
    />
  );
}
