import { getExtraSelection } from "@rueda/shared/rules/bookingChanges";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { isEqual } from "es-toolkit";
import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangeBookingMutation } from "../../api/bookingChangesApi";
import { BookingItems } from "../../components/bookings/BookingItems";
import { BusStopPicker } from "../../components/bookings/BusStopPicker";
import { ExtrasPicker } from "../../components/bookings/ExtrasPicker";
import { InstalmentTimeline } from "../../components/bookings/InstalmentTimeline";
import { listEligibleExtras } from "../../components/bookings/listEligibleExtras";
import { RoomOptionSections } from "../../components/bookings/RoomOptionSections";
import { FormErrorBanner } from "../../components/forms/FormErrorBanner";
import { MoneyField } from "../../components/forms/MoneyField";
import { TextField } from "../../components/forms/TextField";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Button } from "../../components/ui/Button";
import { DetailRow } from "../../components/ui/DetailRow";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useBookingDisplayValues } from "../../hooks/bookings/useBookingDisplayValues";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useNow } from "../../hooks/useNow";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import {
  createChangeFormSchema,
  getDefaultValues,
  listAvailableItems,
  previewChange,
  type ChangeFormValues
} from "./changeForm";
import { useConcurrentExtras } from "./useConcurrentExtras";

export function ChangeBookingForm({ booking, event }: { booking: Booking; event: EventDetail }) {
  const { t } = useTranslation(["changes", "events", "booking", "common"]);
  const { formatMoney, formatAmountInput } = useFormatters();
  const { showToast } = useToast();
  const [changeBooking, { error }] = useChangeBookingMutation();
  const displayValues = useBookingDisplayValues(booking);
  const now = useNow();

  const discountText = booking.discountCents > 0 ? formatAmountInput(booking.discountCents) : "";
  const serverValues = getDefaultValues(booking, discountText);
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    createChangeFormSchema(booking),
    serverValues,
    { version: booking.version, displayValues }
  );
  useConcurrentExtras(form, serverValues.extras);
  const { control, formState, handleSubmit, setValue } = form;
  const { isDirty } = formState;
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);

  const values = useWatch({ control, compute: (currentValues: ChangeFormValues) => currentValues });
  const items = listAvailableItems(event, booking);
  const preview = previewChange(booking, items, values, getLocalDate(now, event.timeZone));

  // A selected extra that no longer fits the option stays listed, so that staff remove it themselves.
  const eligibleExtras = listEligibleExtras(items.extras, preview.roomType);
  const listedExtras = items.extras.filter(
    (extra) => eligibleExtras.includes(extra) || values.extras.some(({ extraId }) => extraId === extra.id)
  );

  const submitForm = handleSubmit(async (output) => {
    const request = {
      ...output,
      bookingId: booking.id,
      extras: isEqual(values.extras, serverValues.extras) ? undefined : preview.extras.map(getExtraSelection),
      busStopIds: isEqual(values.busStopIds, serverValues.busStopIds)
        ? undefined
        : preview.busSeats.map((seat) => seat.stop.id),
      note: output.note || undefined
    };
    try {
      await saveChanges(output, ({ expectedVersion }) =>
        changeBooking({ ...request, expectedVersion, expectedTotalCents: preview.totalCents }).unwrap()
      );
    } catch {
      // The footer shows the mutation's error.
      return;
    }
    showToast(t("common:saved"));
    disableGuard();
    router.dismissTo(`/manage/bookings/${booking.id}`);
  });

  const footer = (
    <>
      <FormErrorBanner error={error} concurrentChanges={concurrentChanges} />
      <DetailRow
        label={t(preview.refundDueCents > 0 ? "change.toRefund" : "leftToPay")}
        value={formatMoney(preview.refundDueCents || preview.outstandingCents)}
        isStrong
      />
      <Button label={t("common:actions.save")} isDisabled={!isDirty} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t("change.title")} subtitle={booking.attendeeName} footer={footer}>
      <RoomOptionSections
        roomOptions={items.roomOptions}
        selectedId={values.roomOptionId}
        onChange={(id) => setValue("roomOptionId", id, { shouldDirty: true })}
      />
      {listedExtras.length > 0 && (
        <Section title={t("events:extras")}>
          <ExtrasPicker
            extras={listedExtras}
            selections={values.extras}
            onChange={(extras) => setValue("extras", extras, { shouldDirty: true })}
          />
        </Section>
      )}
      {items.busRoutes.length > 0 && (
        <Section title={t("booking:steps.bus")}>
          <BusStopPicker
            routes={items.busRoutes}
            timeZone={event.timeZone}
            stopIds={values.busStopIds}
            onChange={(stopIds) => setValue("busStopIds", stopIds, { shouldDirty: true })}
          />
        </Section>
      )}
      <Section title={t("change.priceTitle")}>
        <MoneyField
          control={control}
          name="discountCents"
          label={t("booking:items.discount")}
          hint={t("change.discountHint")}
        />
        <TextField control={control} name="note" label={t("change.note")} hint={t("change.noteHint")} />
        <BookingItems booking={preview} />
      </Section>
      <Section title={t("change.instalmentsTitle")}>
        <InstalmentTimeline instalments={preview.instalments} />
      </Section>
      {discardSheet}
    </Screen>
  );
}
