import type { Passenger } from "@rueda/shared/schemas/boarding";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePassengersQuery } from "../../hooks/boarding/usePassengersQuery";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/query/QueryFallback";

interface PassengersViewProps {
  eventId: string;
  children: (passengers: Passenger[]) => ReactNode;
}

/** Renders `children` once the event's passenger list is on this phone. */
export function PassengersView({ eventId, children }: PassengersViewProps) {
  const { t } = useTranslation("boarding");
  const passengersQuery = usePassengersQuery(eventId);

  if (passengersQuery.error?.code === "FORBIDDEN") {
    return <EmptyState icon={Lock} tone="neutral" title={t("forbidden")} message={t("forbiddenHint")} />;
  }
  return passengersQuery.data ? children(passengersQuery.data) : <QueryFallback query={passengersQuery} />;
}
