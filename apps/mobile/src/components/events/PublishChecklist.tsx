import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { listMissingRequirements } from "@rueda/shared/rules/publication";
import type { EventDetail } from "@rueda/shared/schemas/events";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { useTranslation } from "react-i18next";

import { usePaymentMethods } from "../../hooks/payments/usePaymentMethods";
import { useNow } from "../../hooks/useNow";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Stack } from "../ui/Stack";

export function PublishChecklist({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["manage", "events"]);
  const isCashOnly = usePaymentMethods().every((method) => method === "cash");
  const missingRequirements = listMissingRequirements(event);
  const lacksPaymentMethod = isCashOnly && event.collaborators.length === 0;
  const lacksCapacity = event.roomOptions.length > 0 && missingRequirements.includes("roomOption");
  const hasStarted = event.startDate <= getLocalDate(useNow(), event.timeZone);

  return (
    <Stack>
      <ListGroup>
        {(["description", "roomOption"] as const).map((requirement) => {
          const isMissing = missingRequirements.includes(requirement);
          return (
            <ListRow
              key={requirement}
              icon={isMissing ? CircleDashed : Check}
              tone={isMissing ? "neutral" : "success"}
              title={t(`publish.requirements.${requirement}`)}
              subtitle={isMissing ? t(`publish.requirementHints.${requirement}`) : undefined}
              trailing={isMissing && <Badge label={t("publish.missing")} tone="danger" />}
            />
          );
        })}
      </ListGroup>
      {lacksCapacity && <Banner tone="accent" message={t("events:noCapacity")} />}
      {lacksPaymentMethod && (
        <Banner
          tone="accent"
          title={t("publish.noPaymentMethod")}
          message={t("publish.noPaymentMethodHint")}
        />
      )}
      {hasStarted && <Banner tone="accent" message={t("publish.alreadyStarted")} />}
    </Stack>
  );
}
