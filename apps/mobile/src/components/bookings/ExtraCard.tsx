import { MAX_EXTRA_QUANTITY } from "@rueda/shared/limits";
import { getExtraStock } from "@rueda/shared/rules/availability";
import type { ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Extra } from "@rueda/shared/schemas/events";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";

interface ExtraCardProps {
  extra: Extra;
  /** The selections of this extra, one per size. */
  selections: ExtraSelection[];
  onQuantityChange: (size: string | null, qty: number) => void;
}

export function ExtraCard({ extra, selections, onQuantityChange }: ExtraCardProps) {
  const { t } = useTranslation("events");
  const { formatPrice } = useFormatters();

  const remainingStock = extra.stock - sumBy(selections, ({ qty }) => qty);
  const isSoldOut = extra.stock === 0 && selections.length === 0;
  const hasSizes = extra.sizes.length > 0;
  const getQuantity = (size: string | null) =>
    selections.find((selection) => (selection.size ?? null) === size)?.qty ?? 0;
  const getMaxQuantity = (size: string | null) =>
    Math.min(MAX_EXTRA_QUANTITY, getExtraStock(extra, size), getQuantity(size) + remainingStock);
  const getLabel = (size: string | null) =>
    size ? t("extraWithSize", { name: extra.name, size }) : extra.name;
  const selectedSizes = extra.sizes.filter((size) => getQuantity(size) > 0);

  const renderStepper = (size: string | null) => (
    <Stepper
      label={getLabel(size)}
      value={getQuantity(size)}
      max={getMaxQuantity(size)}
      onChange={(qty) => onQuantityChange(size, qty)}
    />
  );

  return (
    <Card gap="sm">
      <Row>
        <Stack gap="none" flex>
          <Text variant="bodyStrong">{extra.name}</Text>
          <Text color="textMuted" isTabular>
            {formatPrice(extra.priceCents)}
          </Text>
        </Stack>
        {isSoldOut ? <Badge label={t("soldOut")} /> : !hasSizes && renderStepper(null)}
      </Row>
      {hasSizes && !isSoldOut && (
        <Row gap="sm" wrap>
          {extra.sizes.map((size) => {
            const isSelected = selectedSizes.includes(size);
            return (
              <Chip
                key={size}
                label={size}
                accessibilityLabel={getLabel(size)}
                isSelected={isSelected}
                isDisabled={!isSelected && getMaxQuantity(size) <= 0}
                onPress={() => onQuantityChange(size, isSelected ? 0 : 1)}
              />
            );
          })}
        </Row>
      )}
      {selectedSizes.map((size) => (
        <Row key={size}>
          <Text flex>{t("size", { size })}</Text>
          {renderStepper(size)}
        </Row>
      ))}
    </Card>
  );
}
