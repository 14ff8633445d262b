import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { findNextPriceStep } from "@rueda/shared/rules/optionPrice";
import type { EventDetail, RoomOption } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { RoomOptionSheet } from "./RoomOptionSheet";

export function RoomOptionsSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatDate, formatPrice } = useFormatters();
  const formatOptionName = useOptionFormatter();
  const today = getLocalDate(useNow(), event.timeZone);
  const [sheet, setSheet] = useState<{ roomOption?: RoomOption }>();
  const editedOption = event.roomOptions.find(({ id }) => id === sheet?.roomOption?.id) ?? sheet?.roomOption;

  function formatOptionDetails(option: RoomOption) {
    const nextStep = findNextPriceStep(option, today);
    return compact([
      option.saleStatus !== "on_sale" && t(`events:saleStatuses.${option.saleStatus}`),
      t("roomOptions.booked", { booked: option.booked, capacity: option.capacity }),
      nextStep &&
        t("events:priceSteps.next", {
          price: formatPrice(nextStep.priceCents),
          date: formatDate(nextStep.startDate)
        })
    ]).join(" · ");
  }

  return (
    <Section title={t("events:roomsAndPasses")} description={t("roomOptions.hint")}>
      <ListGroup>
        {event.roomOptions.map((roomOption) => (
          <ListRow
            key={roomOption.id}
            title={formatOptionName(roomOption)}
            subtitle={formatOptionDetails(roomOption)}
            value={formatPrice(roomOption.priceCents)}
            onPress={() => setSheet({ roomOption })}
          />
        ))}
        <ListRow icon={Plus} title={t("roomOptions.add")} hasChevron={false} onPress={() => setSheet({})} />
      </ListGroup>
      {sheet && (
        <RoomOptionSheet event={event} roomOption={editedOption} onClose={() => setSheet(undefined)} />
      )}
    </Section>
  );
}
