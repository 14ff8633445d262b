import type { Control } from "react-hook-form";

import type { EventFormInput, EventFormValues } from "./eventFormSchema";

export interface EventFieldsProps {
  control: Control<EventFormInput, unknown, EventFormValues>;
}
