import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { calculateBookingPrice } from "@rueda/shared/rules/bookingPrice";
import { matchesName } from "@rueda/shared/rules/nameSearch";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { doorSaleRequestSchema, type DoorSale } from "@rueda/shared/schemas/doorSales";
import type { EventDetail, RoomOption } from "@rueda/shared/schemas/events";
import { partition } from "es-toolkit";
import { useMemo } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useRecordDoorSaleMutation } from "../../api/doorSalesApi";
import { ExtrasPicker } from "../../components/bookings/ExtrasPicker";
import { listEligibleExtras } from "../../components/bookings/listEligibleExtras";
import { priceExtraSelections } from "../../components/bookings/priceExtraSelections";
import { RoomOptionPicker } from "../../components/bookings/RoomOptionPicker";
import { FieldError } from "../../components/forms/FieldError";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Banner } from "../../components/ui/Banner";
import { Section } from "../../components/ui/Section";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";

const formSchema = doorSaleRequestSchema.pick({ name: true, roomOptionId: true, extras: true });

/** Passes are first, because most door sales are for one. */
function listSellableOptions({ roomOptions }: EventDetail): RoomOption[] {
  const options = roomOptions.filter(({ saleStatus }) => saleStatus !== "off_sale");
  return partition(options, ({ type }) => type === "pass").flat();
}

function findGuestByFullName(guests: Guest[], name: string): Guest | undefined {
  if (!name) return undefined;
  return guests.find(
    (guest) => isBookingActive(guest) && matchesName(guest.name, name) && matchesName(name, guest.name)
  );
}

interface DoorSaleSheetProps {
  event: EventDetail;
  guests: Guest[] | undefined;
  onSold: (sale: DoorSale) => void;
  onClose: () => void;
}

export function DoorSaleSheet({ event, guests, onSold, onClose }: DoorSaleSheetProps) {
  const { t } = useTranslation("entry");
  const { formatPrice } = useFormatters();
  const [recordDoorSale] = useRecordDoorSaleMutation();
  const saleId = useRequestId();

  const options = listSellableOptions(event);
  const onlyOption = options.length === 1 ? options[0] : undefined;
  const form = useZodForm(formSchema, { name: "", roomOptionId: onlyOption?.id ?? "", extras: [] });
  const { control } = form;
  const { field: optionField, fieldState: optionState } = useController({ control, name: "roomOptionId" });
  const { field: extrasField } = useController({ control, name: "extras" });
  const typedName = useDebouncedValue(useWatch({ control, name: "name" }).trim());
  const duplicate = useMemo(() => findGuestByFullName(guests ?? [], typedName), [guests, typedName]);

  const option = options.find(({ id }) => id === optionField.value);
  const sellableExtras = listEligibleExtras(event.extras, option?.type);
  const extras = priceExtraSelections(extrasField.value, sellableExtras);
  const { totalCents } = calculateBookingPrice({ roomPriceCents: option?.priceCents ?? 0, extras });

  async function submitSale({ name, roomOptionId }: z.output<typeof formSchema>) {
    const body = { id: saleId, name, roomOptionId, extras, expectedTotalCents: totalCents };
    onSold(await recordDoorSale({ eventId: event.id, body }).unwrap());
  }

  return (
    <FormSheet
      form={form}
      title={t("sale.title")}
      submitLabel={option ? t("sale.submit", { amount: formatPrice(totalCents) }) : t("sale.open")}
      onSubmit={submitSale}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t("sale.name")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      {duplicate && (
        <Banner
          tone="accent"
          message={t("sale.duplicate", { name: duplicate.name, reference: duplicate.reference })}
        />
      )}
      <FieldError message={optionState.error && t("sale.optionRequired")} />
      <RoomOptionPicker roomOptions={options} selectedId={option?.id} onChange={optionField.onChange} />
      {sellableExtras.length > 0 && (
        <Section title={t("sale.addExtras")}>
          <ExtrasPicker
            extras={sellableExtras}
            selections={extrasField.value}
            onChange={extrasField.onChange}
          />
        </Section>
      )}
    </FormSheet>
  );
}
