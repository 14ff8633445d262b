import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { EventDetail } from "@rueda/shared/schemas/events";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { listEligibleExtras } from "../../components/bookings/listEligibleExtras";
import { priceExtraSelections } from "../../components/bookings/priceExtraSelections";
import { Avatar } from "../../components/ui/Avatar";
import { IconButton } from "../../components/ui/IconButton";
import { ListRow } from "../../components/ui/ListRow";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { useExtraFormatter } from "../../hooks/bookings/useExtraFormatter";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import type { Companion } from "./bookingFormSchema";

interface CompanionRowProps {
  /** The event without what the rest of the order reserves. */
  offer: EventDetail;
  companion: Companion;
  onEdit: () => void;
  onRemove: () => void;
}

export function CompanionRow({ offer, companion: { name, choices }, onEdit, onRemove }: CompanionRowProps) {
  const { t } = useTranslation("booking");
  const formatOptionName = useOptionFormatter();
  const formatExtra = useExtraFormatter();

  const option = offer.roomOptions.find(({ id }) => id === choices.roomOptionId);
  const isAvailable = option !== undefined && getRemainingCapacity(option) > 0;
  const extras = priceExtraSelections(choices.extras, listEligibleExtras(offer.extras, option?.type));

  return (
    <Row gap="none">
      <Stack flex>
        <ListRow
          leading={<Avatar name={name} size={40} />}
          title={name}
          tone={isAvailable ? undefined : "danger"}
          subtitle={
            isAvailable
              ? [formatOptionName(option), ...extras.map(formatExtra)].join("\n")
              : t("form.optionUnavailable")
          }
          onPress={onEdit}
        />
      </Stack>
      <IconButton
        icon={Trash}
        color="textMuted"
        label={t("companions.remove", { name })}
        onPress={onRemove}
      />
    </Row>
  );
}
