import { partition } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../ui/Section";
import { RoomOptionPicker, type RoomOptionPickerProps } from "./RoomOptionPicker";

interface RoomOptionSectionsProps extends RoomOptionPickerProps {
  /** Rendered below the options that include a bed. */
  children?: ReactNode;
}

/** One choice across two sections: the options with a bed, and the passes. */
export function RoomOptionSections({ roomOptions, children, ...pickerProps }: RoomOptionSectionsProps) {
  const { t } = useTranslation(["booking", "events"]);
  const [passes, rooms] = partition(roomOptions, (option) => option.type === "pass");

  return (
    <>
      {rooms.length > 0 && (
        <Section title={t("events:accommodation")}>
          <RoomOptionPicker roomOptions={rooms} {...pickerProps} />
          {children}
        </Section>
      )}
      {passes.length > 0 && (
        <Section title={t("options.passes")}>
          <RoomOptionPicker roomOptions={passes} {...pickerProps} />
        </Section>
      )}
    </>
  );
}
