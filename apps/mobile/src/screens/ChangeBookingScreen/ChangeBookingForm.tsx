import type { Booking } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { isEqual } from "es-toolkit";
import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangeBookingMutation } from "../../api/bookingChangesApi";
import { BookingItems } from "../../components/bookings/BookingItems";
import { ExtrasPicker } from "../../components/bookings/ExtrasPicker";
import { RoomOptionPicker } from "../../components/bookings/RoomOptionPicker";
import { MoneyField } from "../../components/forms/MoneyField";
import { TextField } from "../../components/forms/TextField";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Button } from "../../components/ui/Button";
import { DetailRow } from "../../components/ui/DetailRow";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import {
  createChangeFormSchema,
  getDefaultValues,
  getOfferForBooking,
  previewChange,
  type ChangeFormValues
} from "./changeForm";

export function ChangeBookingForm({ booking, event }: { booking: Booking; event: EventDetail }) {
  const { t } = useTranslation(["changes", "events", "booking", "common"]);
  const { formatMoney, formatAmountInput } = useFormatters();
  const { showToast } = useToast();
  const [changeBooking, { error }] = useChangeBookingMutation();

  const discountText = booking.discountCents > 0 ? formatAmountInput(booking.discountCents) : "";
  const { control, formState, handleSubmit, setValue } = useZodForm(
    createChangeFormSchema(booking),
    getDefaultValues(booking, discountText)
  );
  const { isDirty, dirtyFields } = formState;
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);

  const values = useWatch({ control, compute: (currentValues: ChangeFormValues) => currentValues });
  const offer = getOfferForBooking(event, booking);
  const preview = previewChange(booking, offer, values);

  // Only edited fields are sent, so that extras which the attendee added meanwhile are kept.
  const submitForm = handleSubmit(async ({ roomOptionId, extras, discountCents, note }) => {
    const result = await changeBooking({
      bookingId: booking.id,
      roomOptionId: dirtyFields.roomOptionId ? roomOptionId : undefined,
      extras: isEqual(values.extras, formState.defaultValues?.extras) ? undefined : extras,
      discountCents: dirtyFields.discountCents ? discountCents : undefined,
      note: note || undefined
    });
    if (result.error) return;
    showToast(t("common:saved"));
    disableGuard();
    router.dismissTo(`/manage/bookings/${booking.id}`);
  });

  const footer = (
    <>
      <ErrorBanner error={error} />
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
      <Section title={t("events:accommodation")}>
        <RoomOptionPicker
          roomOptions={offer.roomOptions}
          selectedId={values.roomOptionId}
          onChange={(id) => setValue("roomOptionId", id, { shouldDirty: true })}
        />
      </Section>
      {offer.extras.length > 0 && (
        <Section title={t("events:extras")}>
          <ExtrasPicker
            extras={offer.extras}
            selections={values.extras}
            onChange={(extras) => setValue("extras", extras, { shouldDirty: true })}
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
      {discardSheet}
    </Screen>
  );
}
