import { getExtraStock } from "@rueda/shared/rules/availability";
import type { Extra } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";

export function ExtrasSection({ extras }: { extras: Extra[] }) {
  const { t } = useTranslation("events");
  const { formatPrice } = useFormatters();
  if (extras.length === 0) return null;

  function formatExtraDetails(extra: Extra) {
    const availableSizes = extra.sizes.filter((size) => getExtraStock(extra, size) > 0);
    return compact([...availableSizes, extra.requiresBed && t("extraForm.requiresBed")]).join(" · ");
  }

  return (
    <Section title={t("extras")} description={t("detail.extrasHint")}>
      <ListGroup>
        {extras.map((extra) => (
          <ListRow
            key={extra.id}
            title={extra.name}
            subtitle={formatExtraDetails(extra)}
            value={formatPrice(extra.priceCents)}
            trailing={extra.stock === 0 && <Badge label={t("soldOut")} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
