import { danceRoles } from "@rueda/shared/schemas/danceRoles";
import type { Event } from "@rueda/shared/schemas/events";
import type { Dashboard } from "@rueda/shared/schemas/reports";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";

/** Renders nothing for an event that does not ask for dance roles. */
export function RoleCounts({
  event,
  dashboard: { roleCounts, activeCount }
}: {
  event: Event;
  dashboard: Dashboard;
}) {
  const { t } = useTranslation("questions");
  const { formatNumber } = useFormatters();
  if (!roleCounts) return null;

  const limit = event.maxRoleImbalance;
  const unknownCount = activeCount - sumBy(danceRoles, (role) => roleCounts[role].bookedCount);
  return (
    <Section
      title={t("roles.title")}
      description={limit === null ? undefined : t("roles.limited", { limit })}
    >
      <ListGroup>
        {danceRoles.map((role) => {
          const waitingCount = roleCounts[role].waitingCount + roleCounts[role].heldCount;
          return (
            <ListRow
              key={role}
              title={t(`roles.groups.${role}`)}
              subtitle={waitingCount > 0 ? t("roles.waiting", { waitingCount }) : undefined}
              value={formatNumber(roleCounts[role].bookedCount)}
            />
          );
        })}
        {unknownCount > 0 && <ListRow title={t("roles.groups.unknown")} value={formatNumber(unknownCount)} />}
      </ListGroup>
    </Section>
  );
}
