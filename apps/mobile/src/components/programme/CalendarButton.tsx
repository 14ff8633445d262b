import type { Event } from "@rueda/shared/schemas/events";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useTranslation } from "react-i18next";

import { useSheet } from "../../hooks/sheets/useSheet";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { CalendarSheet } from "./CalendarSheet";

export function CalendarButton({ event, isIconOnly }: { event: Event; isIconOnly?: boolean }) {
  const { t } = useTranslation("programme");
  const { openSheet, sheetProps } = useSheet();
  const buttonProps = { icon: CalendarPlus, label: t("calendar.title"), onPress: openSheet };

  return (
    <>
      {isIconOnly ? <IconButton {...buttonProps} /> : <Button variant="secondary" {...buttonProps} />}
      {sheetProps.isVisible && <CalendarSheet event={event} {...sheetProps} />}
    </>
  );
}
