import type { RoomOption } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useOptionFormatter } from "../bookings/useOptionFormatter";

/** Returns a function that names the option of an id in a code's `roomOptionIds`. */
export function useOptionIdFormatter(roomOptions: RoomOption[]) {
  const { t } = useTranslation("codes");
  const formatOptionName = useOptionFormatter();

  return function formatOptionId(optionId: string) {
    const option = roomOptions.find(({ id }) => id === optionId);
    return option ? formatOptionName(option) : t("deletedOption");
  };
}
