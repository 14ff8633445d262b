import { useController } from "react-hook-form";

import { ItemSections } from "../../components/bookingForm/ItemSections";
import { listOtherChoices } from "./bookingFormSchema";
import { CompanionSection } from "./CompanionSection";
import type { StepProps } from "./StepProps";

export function ItemsStep({ event, control, values }: StepProps) {
  const { field } = useController({ control, name: "choices" });

  return (
    <>
      <ItemSections
        event={event}
        choices={field.value}
        otherChoices={listOtherChoices(values, field.value)}
        isOwnBooking
        onChange={field.onChange}
      />
      <CompanionSection event={event} control={control} values={values} />
    </>
  );
}
