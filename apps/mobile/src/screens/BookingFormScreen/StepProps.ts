import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Control } from "react-hook-form";

import type { BookingFormValues } from "./bookingFormSchema";

export interface StepProps {
  event: EventDetail;
  control: Control<BookingFormValues>;
  /** The current values of `control`. */
  values: BookingFormValues;
}
