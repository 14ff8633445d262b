import { useTranslation } from "react-i18next";

import { Badge } from "../ui/Badge";

const lowAvailabilityThreshold = 10;

export function AvailabilityBadge({ freePlaceCount }: { freePlaceCount: number }) {
  const { t } = useTranslation("events");
  if (freePlaceCount === 0) return <Badge label={t("full")} tone="danger" />;

  return (
    <Badge
      label={t("placesLeft", { count: freePlaceCount })}
      tone={freePlaceCount <= lowAvailabilityThreshold ? "accent" : "neutral"}
    />
  );
}
