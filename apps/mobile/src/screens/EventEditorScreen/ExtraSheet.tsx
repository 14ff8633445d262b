import type { Extra, ExtraRequest } from "@rueda/shared/schemas/events";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useCreateExtraMutation,
  useDeleteExtraMutation,
  useUpdateExtraMutation
} from "../../api/eventEditorApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { TextField } from "../../components/forms/TextField";
import { Badge } from "../../components/ui/Badge";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { extraFormSchema, parseSizes } from "./inventoryFormSchemas";

interface ExtraSheetProps {
  eventId: string;
  /** Undefined adds an extra. */
  extra: Extra | undefined;
  onClose: () => void;
}

export function ExtraSheet({ eventId, extra, onClose }: ExtraSheetProps) {
  const { t } = useTranslation("manage");
  const { formatAmountInput, formatNumber, formatPrice } = useFormatters();
  const [createExtra] = useCreateExtraMutation();
  const requestId = useRequestId();
  const [updateExtra] = useUpdateExtraMutation();
  const [deleteExtra] = useDeleteExtraMutation();

  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    extraFormSchema,
    {
      name: extra?.name ?? "",
      priceCents: extra ? formatAmountInput(extra.priceCents) : "",
      sizes: extra?.sizes.join(", ") ?? "",
      stock: extra?.stock
    },
    extra && {
      version: extra.version,
      displayValues: {
        [t("extras.name")]: extra.name,
        [t("extras.price")]: formatPrice(extra.priceCents),
        [t("extras.sizes")]: extra.sizes.join(", "),
        [t("extras.stock")]: formatNumber(extra.stock)
      }
    }
  );
  const { control } = form;
  const sizes = parseSizes(useWatch({ control, name: "sizes" }));

  function saveExtra(values: ExtraRequest) {
    return extra
      ? saveChanges(values, (changes) => updateExtra({ ...changes, id: extra.id }).unwrap())
      : createExtra({ ...values, id: requestId, eventId }).unwrap();
  }

  return (
    <FormSheet
      form={form}
      title={extra?.name ?? t("extras.new")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveExtra}
      deletion={
        extra && {
          label: t("editor.deleteItem"),
          title: t("editor.deleteTitle"),
          message: t("editor.deleteMessage"),
          onDelete: () => deleteExtra(extra.id).unwrap()
        }
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t("extras.name")} />
      <MoneyField
        control={control}
        name="priceCents"
        label={t("extras.price")}
        hint={extra && t("editor.priceHint")}
      />
      <Stack gap="sm">
        <TextField
          control={control}
          name="sizes"
          label={t("extras.sizes")}
          hint={t("extras.sizesHint")}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {sizes.length > 0 && (
          <Row gap="xs" wrap>
            {sizes.map((size) => (
              <Badge key={size} label={size} tone="accent" />
            ))}
          </Row>
        )}
      </Stack>
      <IntegerField control={control} name="stock" label={t("extras.stock")} hint={t("extras.stockHint")} />
    </FormSheet>
  );
}
