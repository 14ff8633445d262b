import { useTranslation } from "react-i18next";

import { getRemainingOffer } from "../../components/bookingForm/personalChoices";
import { BusStopPicker } from "../../components/bookings/BusStopPicker";
import { Section } from "../../components/ui/Section";
import { listOtherChoices } from "./bookingFormSchema";
import type { StepProps } from "./StepProps";
import { useOrderAttendees } from "./useOrderAttendees";

export function BusStep({ event, control, values }: StepProps) {
  const { t } = useTranslation("booking");
  const { attendees, updateChoices } = useOrderAttendees(control);

  return attendees.map(({ name, choices }, index) => (
    <Section
      key={choices.id}
      title={index === 0 ? t("steps.ownBus") : t("steps.companionBus", { name })}
      description={index === 0 ? t("steps.busHint") : undefined}
    >
      <BusStopPicker
        routes={getRemainingOffer(event, listOtherChoices(values, choices)).busRoutes}
        timeZone={event.timeZone}
        stopIds={choices.busStopIds ?? []}
        onChange={(busStopIds) => updateChoices({ ...choices, busStopIds })}
      />
    </Section>
  ));
}
