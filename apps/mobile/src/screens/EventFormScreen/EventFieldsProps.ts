import type { CreateEventRequest } from "@rueda/shared/schemas/events";
import type { Control } from "react-hook-form";

export interface EventFieldsProps {
  control: Control<CreateEventRequest, unknown, CreateEventRequest>;
}
