import type { Booking } from "@rueda/shared/schemas/bookings";
import type { RoomOption } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

type NamedOption = Pick<RoomOption, "type" | "name"> | Pick<Booking, "roomType" | "roomOptionName">;

/** Returns a function that formats an option, or a record's option, as its name or else its type. */
export function useOptionFormatter() {
  const { t } = useTranslation("events");
  return (option: NamedOption): string =>
    "roomType" in option
      ? (option.roomOptionName ?? t(`roomTypes.${option.roomType}`))
      : (option.name ?? t(`roomTypes.${option.type}`));
}
