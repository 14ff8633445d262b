import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import { MIN_BEDS_PER_ROOM, type EventDetail } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { ExtrasPicker } from "../bookings/ExtrasPicker";
import { listEligibleExtras } from "../bookings/listEligibleExtras";
import { RoomOptionSections } from "../bookings/RoomOptionSections";
import { FieldLayout } from "../forms/FieldLayout";
import { Input } from "../ui/Input";
import { Section } from "../ui/Section";
import { getRemainingOffer } from "./personalChoices";

/** Autofill would offer the user's own name. */
export const otherNameInputProps = {
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  maxLength: 100
} as const;

interface ItemSectionsProps {
  event: EventDetail;
  choices: PersonalChoices;
  /** The choices of the other people in the order. */
  otherChoices?: PersonalChoices[];
  /** True when the attendee is the user, whom the texts then address. */
  isOwnBooking?: boolean;
  onChange: (choices: PersonalChoices) => void;
}

/** One person's option, roommate and extras. */
export function ItemSections({
  event,
  choices,
  otherChoices = [],
  isOwnBooking,
  onChange
}: ItemSectionsProps) {
  const { t } = useTranslation(["booking", "events", "rooms"]);
  const offer = getRemainingOffer(event, otherChoices);
  const { type: roomType, bedsPerRoom = 0 } =
    offer.roomOptions.find(({ id }) => id === choices.roomOptionId) ?? {};
  const extras = listEligibleExtras(offer.extras, roomType);
  const roommateLabel = t(isOwnBooking ? "form.roommate" : "items.roommate");

  function getRoommateHint() {
    const isOptionShared = otherChoices.some(({ roomOptionId }) => roomOptionId === choices.roomOptionId);
    if (isOptionShared) return t("companions.roommateHint");
    if (bedsPerRoom > MIN_BEDS_PER_ROOM) return t("rooms:request.severalHint", { bedsPerRoom });
    return isOwnBooking ? t("form.roommateHint") : undefined;
  }

  return (
    <>
      <RoomOptionSections
        roomOptions={offer.roomOptions}
        timeZone={event.timeZone}
        selectedId={choices.roomOptionId}
        onChange={(roomOptionId) => onChange({ ...choices, roomOptionId })}
      >
        {roomType === "shared_double" && (
          <FieldLayout label={roommateLabel} hint={getRoommateHint()} isOptional>
            <Input
              aria-label={roommateLabel}
              accessibilityHint={getRoommateHint()}
              value={choices.roommateName ?? ""}
              onChangeText={(roommateName) => onChange({ ...choices, roommateName })}
              {...otherNameInputProps}
            />
          </FieldLayout>
        )}
      </RoomOptionSections>
      {extras.length > 0 && (
        <Section title={t("events:extras")}>
          <ExtrasPicker
            extras={extras}
            selections={choices.extras}
            onChange={(selections) => onChange({ ...choices, extras: selections })}
          />
        </Section>
      )}
    </>
  );
}
