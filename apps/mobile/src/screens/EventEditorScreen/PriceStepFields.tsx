import { MAX_PRICE_STEP_COUNT } from "@rueda/shared/schemas/events";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useFieldArray, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { FieldError } from "../../components/forms/FieldError";
import { MoneyField } from "../../components/forms/MoneyField";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { IconButton } from "../../components/ui/IconButton";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import type { RoomOptionControl } from "./inventoryFormSchemas";

export function PriceStepFields({ control }: { control: RoomOptionControl }) {
  const { t } = useTranslation("events");
  const { fields, append, remove } = useFieldArray({ control, name: "priceSteps" });
  const { errors } = useFormState({ control });

  return (
    <Stack>
      {fields.map(({ id }, index) => (
        <Card key={id} gap="sm" padding="md">
          <Row>
            <Text variant="bodyStrong" flex>
              {t("priceSteps.title", { number: index + 1 })}
            </Text>
            <IconButton
              icon={Trash}
              color="danger"
              label={t("priceSteps.remove", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <DateTimeField
            control={control}
            name={`priceSteps.${index}.startDate`}
            mode="date"
            label={t("priceSteps.startDate")}
          />
          <MoneyField
            control={control}
            name={`priceSteps.${index}.priceCents`}
            label={t("priceSteps.price")}
          />
        </Card>
      ))}
      <FieldError message={errors.priceSteps?.root?.message} />
      {fields.length < MAX_PRICE_STEP_COUNT && (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t("priceSteps.add")}
          onPress={() => append({ startDate: "", priceCents: "" }, { shouldFocus: false })}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t("priceSteps.hint")}
      </Text>
    </Stack>
  );
}
