import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import { useController, type Control } from "react-hook-form";

import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import type { BookingFormValues } from "./bookingFormSchema";

/** The user and each companion, for a step that has the same fields for everyone. */
export function useOrderAttendees(control: Control<BookingFormValues>) {
  const { name } = useCurrentUser();
  const { field: choicesField } = useController({ control, name: "choices" });
  const { field: companionsField } = useController({ control, name: "companions" });

  /** Replaces the choices that have the same `id`. */
  function updateChoices(choices: PersonalChoices) {
    if (choices.id === choicesField.value.id) return choicesField.onChange(choices);
    companionsField.onChange(
      companionsField.value.map((companion) =>
        companion.choices.id === choices.id ? { ...companion, choices } : companion
      )
    );
  }

  return { attendees: [{ name, choices: choicesField.value }, ...companionsField.value], updateChoices };
}
