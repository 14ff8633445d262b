import { attendeeDetailsSchema } from "@rueda/shared/schemas/accounts";
import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import { z } from "zod";

import { choicesSchema, orderFieldsSchema } from "../../components/bookingForm/personalChoices";

export const companionSchema = attendeeDetailsSchema.pick({ name: true }).extend({ choices: choicesSchema });
export type Companion = z.infer<typeof companionSchema>;

export const bookingFormSchema = orderFieldsSchema
  .extend({ companions: z.array(companionSchema) })
  .refine(({ method, collaboratorId }) => method !== "cash" || Boolean(collaboratorId), {
    path: ["collaboratorId"],
    params: { code: "COLLABORATOR_REQUIRED" }
  });
export type BookingFormValues = z.infer<typeof bookingFormSchema>;

/** The user's choices, followed by each companion's. */
export function listChoices({ choices, companions }: BookingFormValues): PersonalChoices[] {
  return [choices, ...companions.map((companion) => companion.choices)];
}

export function listOtherChoices(values: BookingFormValues, { id }: PersonalChoices): PersonalChoices[] {
  return listChoices(values).filter((choices) => choices.id !== id);
}
