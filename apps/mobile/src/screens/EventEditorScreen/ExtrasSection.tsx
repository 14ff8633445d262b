import type { EventDetail, Extra } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";
import { ExtraSheet } from "./ExtraSheet";
import { formatSizes } from "./formatSizes";

export function ExtrasSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatPrice } = useFormatters();
  const [sheet, setSheet] = useState<{ extra?: Extra }>();
  const editedExtra = event.extras.find(({ id }) => id === sheet?.extra?.id) ?? sheet?.extra;

  return (
    <Section title={t("events:extras")} description={t("extras.hint")}>
      <ListGroup>
        {event.extras.map((extra) => (
          <ListRow
            key={extra.id}
            title={extra.name}
            subtitle={compact([
              t("extras.inStock", { stock: extra.stock }),
              formatSizes(extra),
              extra.requiresBed && t("events:extraForm.requiresBed")
            ]).join(" · ")}
            value={formatPrice(extra.priceCents)}
            onPress={() => setSheet({ extra })}
          />
        ))}
        <ListRow icon={Plus} title={t("extras.add")} hasChevron={false} onPress={() => setSheet({})} />
      </ListGroup>
      {sheet && <ExtraSheet eventId={event.id} extra={editedExtra} onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
