import { getAnswerDeadline } from "@rueda/shared/rules/questions";
import type { EventDetail } from "@rueda/shared/schemas/events";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Footprints from "lucide-react-native/icons/footprints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";
import { DeadlineSheet } from "./DeadlineSheet";
import { RoleSettingsSheet } from "./RoleSettingsSheet";

export function SettingsSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation("questions");
  const { formatDate } = useFormatters();
  const [sheetName, setSheetName] = useState<"roles" | "deadline">();
  const closeSheet = () => setSheetName(undefined);

  function formatRoleSettings() {
    if (!event.asksDanceRole) return t("roles.notAsked");
    return event.maxRoleImbalance === null
      ? t("roles.unlimited")
      : t("roles.limited", { limit: event.maxRoleImbalance });
  }

  return (
    <Section title={t("editor.settings")}>
      <ListGroup>
        <ListRow
          icon={Footprints}
          title={t("roles.title")}
          subtitle={formatRoleSettings()}
          onPress={() => setSheetName("roles")}
        />
        {event.hasQuestions && (
          <ListRow
            icon={CalendarClock}
            title={t("editor.deadline")}
            subtitle={formatDate(getAnswerDeadline(event))}
            onPress={() => setSheetName("deadline")}
          />
        )}
      </ListGroup>
      {sheetName === "roles" && (
        <RoleSettingsSheet event={event} summary={formatRoleSettings()} onClose={closeSheet} />
      )}
      {sheetName === "deadline" && <DeadlineSheet event={event} onClose={closeSheet} />}
    </Section>
  );
}
