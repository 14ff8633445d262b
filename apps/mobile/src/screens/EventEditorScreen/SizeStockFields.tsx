import type { Extra } from "@rueda/shared/schemas/events";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldLayout } from "../../components/forms/FieldLayout";
import { Input } from "../../components/ui/Input";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { createStyles } from "../../theme/createStyles";
import type { ExtraControl } from "./inventoryFormSchemas";

/** Keeps every typed value within the limit of a stock. */
const MAX_DIGIT_COUNT = 6;

interface SizeStockFieldsProps {
  control: ExtraControl;
  sizes: string[];
  extra: Extra | undefined;
}

/** A size shows its stored stock until the user types another. */
export function SizeStockFields({ control, sizes, extra }: SizeStockFieldsProps) {
  const { t } = useTranslation("events");
  const styles = useStyles();
  const { value: typedStocks, onChange } = useController({ control, name: "sizeStocks" }).field;
  const knownStocks = [...typedStocks, ...(extra?.sizeStocks ?? [])];

  function changeStock(size: string, text: string) {
    const otherStocks = typedStocks.filter((entry) => entry.size !== size && sizes.includes(entry.size));
    onChange([...otherStocks, { size, stock: Number(text.replace(/\D/g, "")) }]);
  }

  return (
    <FieldLayout label={t("extraForm.sizeStocks")}>
      {sizes.map((size) => (
        <Row key={size}>
          <Text flex>{t("size", { size })}</Text>
          <View style={styles.input}>
            <Input
              aria-label={t("size", { size })}
              inputMode="numeric"
              maxLength={MAX_DIGIT_COUNT}
              selectTextOnFocus
              value={String(knownStocks.find((entry) => entry.size === size)?.stock ?? 0)}
              onChangeText={(text) => changeStock(size, text)}
            />
          </View>
        </Row>
      ))}
    </FieldLayout>
  );
}

const useStyles = createStyles(() => ({ input: { width: "40%" } }));
