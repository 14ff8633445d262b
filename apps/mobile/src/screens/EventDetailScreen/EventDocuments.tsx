import type { Event } from "@rueda/shared/schemas/events";
import { useRouter, type Href } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../../components/sheets/BottomSheet";
import { LinkedText } from "../../components/ui/LinkedText";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useSheet } from "../../hooks/sheets/useSheet";

/** Opens the programme and the booking conditions. Renders nothing for an event without either. */
export function EventDocuments({ event, programmePath }: { event: Event; programmePath: Href }) {
  const { t } = useTranslation(["events", "programme"]);
  const router = useRouter();
  const { openSheet, sheetProps } = useSheet();
  const { conditions } = event;
  const hasProgramme = event.programmeEndsAt !== null;
  if (!hasProgramme && conditions === null) return null;

  return (
    <>
      <ListGroup>
        {hasProgramme && (
          <ListRow
            icon={CalendarClock}
            title={t("programme:title")}
            onPress={() => router.navigate(programmePath)}
          />
        )}
        {conditions !== null && <ListRow icon={ScrollText} title={t("conditions")} onPress={openSheet} />}
      </ListGroup>
      {conditions !== null && (
        <BottomSheet title={t("conditions")} {...sheetProps}>
          <LinkedText text={conditions} />
        </BottomSheet>
      )}
    </>
  );
}
