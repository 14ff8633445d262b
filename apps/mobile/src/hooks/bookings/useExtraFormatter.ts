import type { BookingExtra } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

/** Returns a function that formats a line of extras with its quantity and size. */
export function useExtraFormatter() {
  const { t } = useTranslation("events");
  return ({ name, size, qty }: Pick<BookingExtra, "name" | "size" | "qty">) =>
    `${qty} × ${size ? t("extraWithSize", { name, size }) : name}`;
}
