import { calculateExtrasCents } from "@rueda/shared/rules/bookingPrice";
import type { ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { doorExtraSaleRequestSchema, type DoorSale } from "@rueda/shared/schemas/doorSales";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { isApiError } from "../../api/client/ApiError";
import { useRecordDoorSaleMutation } from "../../api/doorSalesApi";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { ExtrasPicker } from "../bookings/ExtrasPicker";
import { listEligibleExtras } from "../bookings/listEligibleExtras";
import { priceExtraSelections } from "../bookings/priceExtraSelections";
import { FieldError } from "../forms/FieldError";
import { FormSheet } from "../forms/FormSheet";

const formSchema = doorExtraSaleRequestSchema.pick({ extras: true });

interface ExtraSaleSheetProps {
  event: EventDetail;
  guest: Guest;
  onSold: (sale: DoorSale) => void;
  onClose: () => void;
}

/** Sells extras for cash to a guest who has a booking. */
export function ExtraSaleSheet({ event, guest, onSold, onClose }: ExtraSaleSheetProps) {
  const { t } = useTranslation("entry");
  const { formatPrice } = useFormatters();
  const [recordDoorSale] = useRecordDoorSaleMutation();
  const saleId = useRequestId();
  const form = useZodForm(formSchema, { extras: [] });
  const { field, fieldState } = useController({ control: form.control, name: "extras" });
  // A discount or an overpayment lowers the amount, and the guest list holds neither.
  const [serverTotalCents, setServerTotalCents] = useState<number>();

  const extras = listEligibleExtras(event.extras, guest.roomType);
  const selections = priceExtraSelections(field.value, extras);
  const totalCents = serverTotalCents ?? calculateExtrasCents(selections);

  function changeSelections(newSelections: ExtraSelection[]) {
    field.onChange(newSelections);
    setServerTotalCents(undefined);
  }

  async function submitSale() {
    const body = {
      id: saleId,
      bookingId: guest.bookingId,
      extras: selections,
      expectedTotalCents: totalCents
    };
    try {
      onSold(await recordDoorSale({ eventId: event.id, body }).unwrap());
    } catch (error) {
      if (isApiError(error) && error.code === "PRICE_CHANGED") {
        setServerTotalCents(Number(error.details?.totalCents));
      }
      throw error;
    }
  }

  return (
    <FormSheet
      form={form}
      title={t("sale.sellExtras")}
      subtitle={guest.name}
      submitLabel={t("sale.submitExtras", { amount: formatPrice(totalCents) })}
      onSubmit={submitSale}
      onClose={onClose}
    >
      <FieldError message={fieldState.error && t("sale.extraRequired")} />
      <ExtrasPicker extras={extras} selections={field.value} onChange={changeSelections} />
    </FormSheet>
  );
}
