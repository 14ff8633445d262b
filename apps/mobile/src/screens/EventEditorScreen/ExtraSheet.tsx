import type { Extra } from "@rueda/shared/schemas/events";
import { omit } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useCreateExtraMutation,
  useDeleteExtraMutation,
  useUpdateExtraMutation
} from "../../api/eventEditorApi";
import { AdvancedSection } from "../../components/forms/AdvancedSection";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { Badge } from "../../components/ui/Badge";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { formatSizes } from "./formatSizes";
import { extraFormSchema, parseSizes, type ExtraFormValues } from "./inventoryFormSchemas";
import { SizeStockFields } from "./SizeStockFields";

interface ExtraSheetProps {
  eventId: string;
  /** Undefined adds an extra. */
  extra: Extra | undefined;
  onClose: () => void;
}

export function ExtraSheet({ eventId, extra, onClose }: ExtraSheetProps) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatAmountInput, formatNumber, formatPrice } = useFormatters();
  const [createExtra] = useCreateExtraMutation();
  const requestId = useRequestId();
  const [updateExtra] = useUpdateExtraMutation();
  const [deleteExtra] = useDeleteExtraMutation();

  const { form, saveChanges, sendWithVersion, concurrentChanges } = useVersionedForm(
    extraFormSchema,
    {
      name: extra?.name ?? "",
      priceCents: extra ? formatAmountInput(extra.priceCents) : "",
      sizes: extra?.sizes.join(", ") ?? "",
      stock: extra?.stock,
      hasSizeStocks: Boolean(extra?.sizeStocks),
      sizeStocks: [],
      requiresBed: extra?.requiresBed ?? false
    },
    extra && {
      version: extra.version,
      displayValues: {
        [t("extras.name")]: extra.name,
        [t("extras.price")]: formatPrice(extra.priceCents),
        [t("extras.sizes")]: formatSizes(extra),
        [t("extras.stock")]: formatNumber(extra.stock),
        [t("events:extraForm.requiresBed")]: t(extra.requiresBed ? "events:yes" : "events:no")
      }
    }
  );
  const { control } = form;
  const sizes = parseSizes(useWatch({ control, name: "sizes" }));
  const hasSizeStocks = useWatch({ control, name: "hasSizeStocks" });

  function saveExtra(values: ExtraFormValues) {
    const sizeStocks = hasSizeStocks
      ? values.sizeStocks.filter(({ size }) => values.sizes.includes(size))
      : null;
    return extra
      ? saveChanges(values, (changes) =>
          updateExtra({ ...omit(changes, ["hasSizeStocks"]), sizeStocks, id: extra.id }).unwrap()
        )
      : createExtra({ ...omit(values, ["hasSizeStocks"]), sizeStocks, id: requestId, eventId }).unwrap();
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
          onDelete: () =>
            sendWithVersion((precondition) => deleteExtra({ ...precondition, id: extra.id }).unwrap())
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
      {hasSizeStocks ? (
        <SizeStockFields control={control} sizes={sizes} extra={extra} />
      ) : (
        <IntegerField control={control} name="stock" label={t("extras.stock")} hint={t("extras.stockHint")} />
      )}
      <AdvancedSection
        summary={t("events:extraForm.advancedSummary")}
        isInitiallyExpanded={hasSizeStocks || extra?.requiresBed}
      >
        {(sizes.length > 0 || hasSizeStocks) && (
          <SwitchField control={control} name="hasSizeStocks" label={t("events:extraForm.hasSizeStocks")} />
        )}
        <SwitchField
          control={control}
          name="requiresBed"
          label={t("events:extraForm.requiresBed")}
          hint={t("events:extraForm.requiresBedHint")}
        />
      </AdvancedSection>
    </FormSheet>
  );
}
