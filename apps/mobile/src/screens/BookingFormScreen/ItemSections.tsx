import type { EventDetail } from "@rueda/shared/schemas/events";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ExtrasPicker } from "../../components/bookings/ExtrasPicker";
import { RoomOptionPicker } from "../../components/bookings/RoomOptionPicker";
import { TextField } from "../../components/forms/TextField";
import { Section } from "../../components/ui/Section";
import type { BookingFormValues } from "./bookingFormSchema";

interface ItemSectionsProps {
  control: Control<BookingFormValues>;
  event: EventDetail;
  hasRoommate: boolean;
}

export function ItemSections({ control, event, hasRoommate }: ItemSectionsProps) {
  const { t } = useTranslation(["booking", "events"]);
  const { field: roomField } = useController({ control, name: "roomOptionId" });
  const { field: extrasField } = useController({ control, name: "extras" });

  return (
    <>
      <Section title={t("events:accommodation")}>
        <RoomOptionPicker
          roomOptions={event.roomOptions}
          selectedId={roomField.value}
          onChange={roomField.onChange}
        />
        {hasRoommate && (
          <TextField
            control={control}
            name="roommateName"
            label={t("form.roommate")}
            hint={t("form.roommateHint")}
            isOptional
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </Section>
      {event.extras.length > 0 && (
        <Section title={t("events:extras")}>
          <ExtrasPicker
            extras={event.extras}
            selections={extrasField.value}
            onChange={extrasField.onChange}
          />
        </Section>
      )}
    </>
  );
}
