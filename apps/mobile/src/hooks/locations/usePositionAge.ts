import { isPositionStale } from "@rueda/shared/rules/positions";
import type { Position } from "@rueda/shared/schemas/coordinates";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/useFormatters";
import { useNow } from "../useNow";

/** Returns a function that describes a position's age. The caller re-renders as time passes. */
export function usePositionAge() {
  const { t } = useTranslation("map");
  const { formatAge } = useFormatters();
  const now = useNow();

  return ({ at }: Position) => ({
    ageText: t("updated", { age: formatAge(at, now) }),
    isStale: isPositionStale(at, now)
  });
}
