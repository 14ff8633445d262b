import type { EventDetail, RoomOption } from "@rueda/shared/schemas/events";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";
import { RoomOptionSheet } from "./RoomOptionSheet";

export function RoomOptionsSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatPrice } = useFormatters();
  const [sheet, setSheet] = useState<{ roomOption?: RoomOption }>();
  const editedOption = event.roomOptions.find(({ id }) => id === sheet?.roomOption?.id) ?? sheet?.roomOption;

  return (
    <Section title={t("events:accommodation")} description={t("roomOptions.hint")}>
      <ListGroup>
        {event.roomOptions.map((roomOption) => (
          <ListRow
            key={roomOption.id}
            title={t(`events:roomTypes.${roomOption.type}`)}
            subtitle={t("roomOptions.booked", { booked: roomOption.booked, capacity: roomOption.capacity })}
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
