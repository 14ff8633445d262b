import { createBookingRequestSchema } from "@rueda/shared/schemas/bookings";
import type { z } from "zod";

export const bookingFormSchema = createBookingRequestSchema
  .omit({ id: true })
  .refine(({ method, collaboratorId }) => method === "card" || Boolean(collaboratorId), {
    path: ["collaboratorId"],
    params: { code: "COLLABORATOR_REQUIRED" }
  });

export type BookingFormValues = z.infer<typeof bookingFormSchema>;
