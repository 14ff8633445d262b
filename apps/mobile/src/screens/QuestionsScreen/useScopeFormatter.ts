import type { RoomOption } from "@rueda/shared/schemas/events";
import type { Question } from "@rueda/shared/schemas/questions";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useOptionIdFormatter } from "../../hooks/events/useOptionIdFormatter";

/** Returns a function that states whether a question is required, and who is asked. */
export function useScopeFormatter(roomOptions: RoomOption[]) {
  const { t } = useTranslation(["questions", "common"]);
  const formatOptionId = useOptionIdFormatter(roomOptions);

  return ({ isRequired, requiresBed, roomOptionIds }: Question): string =>
    compact([
      isRequired ? t("editor.required") : t("common:form.optional"),
      requiresBed && t("editor.requiresBed"),
      roomOptionIds.map(formatOptionId).join(", ")
    ]).join(" · ");
}
