import type { DiscountCode } from "@rueda/shared/schemas/discountCodes";
import Plus from "lucide-react-native/icons/plus";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetDiscountCodesQuery } from "../../api/discountCodeEditorApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { CodeCard } from "./CodeCard";
import { CodeSheet } from "./CodeSheet";

export function DiscountCodesScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("codes");
  const eventQuery = useGetEventQuery(eventId);
  const codesQuery = useGetDiscountCodesQuery(eventId);
  const [sheet, setSheet] = useState<{ discountCode?: DiscountCode }>();

  const event = eventQuery.currentData;
  const editedCode =
    codesQuery.currentData?.find(({ id }) => id === sheet?.discountCode?.id) ?? sheet?.discountCode;

  if (!event) {
    return (
      <Screen title={t("title")}>
        <QueryFallback query={eventQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("title")}
      subtitle={event.name}
      isScrollable={false}
      footer={<Button label={t("add")} icon={Plus} onPress={() => setSheet({})} />}
    >
      <QueryList
        query={codesQuery}
        getKey={({ id }) => id}
        renderItem={(discountCode) => (
          <CodeCard event={event} discountCode={discountCode} onPress={() => setSheet({ discountCode })} />
        )}
        empty={{ icon: TicketPercent, title: t("empty"), message: t("emptyHint") }}
      />
      {sheet && <CodeSheet event={event} discountCode={editedCode} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
