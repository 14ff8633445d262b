import { skipToken } from "@reduxjs/toolkit/query/react";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useFindDuplicateBookingsQuery } from "../../api/bookingsApi";
import { otherNameInputProps } from "../../components/bookingForm/ItemSections";
import { TextField } from "../../components/forms/TextField";
import { Banner } from "../../components/ui/Banner";
import { Stack } from "../../components/ui/Stack";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { addBookingSchema, type AddBookingControl, type AddBookingValues } from "./addBookingSchema";

interface AttendeeFieldsProps {
  eventId: string;
  control: AddBookingControl;
  values: AddBookingValues;
}

/** The other active bookings that match the typed details. An invalid field is not compared. */
function useLikelyDuplicates(eventId: string, values: AddBookingValues) {
  const { shape } = addBookingSchema;
  const name = useDebouncedValue(shape.name.safeParse(values.name).data);
  const phone = useDebouncedValue(shape.phone.safeParse(values.phone).data);
  const email = useDebouncedValue(shape.email.safeParse(values.email).data);
  const { data: bookings = [] } = useFindDuplicateBookingsQuery(
    name ? { eventId, name, phone, email } : skipToken
  );
  return name ? bookings.filter(({ id }) => id !== values.choices.id) : [];
}

export function AttendeeFields({ eventId, control, values }: AttendeeFieldsProps) {
  const { t } = useTranslation(["guests", "booking"]);
  const duplicates = useLikelyDuplicates(eventId, values);

  return (
    <Stack gap="lg">
      <TextField control={control} name="name" label={t("details.name")} autoFocus {...otherNameInputProps} />
      {duplicates.length > 0 && (
        <Banner
          tone="accent"
          title={t("booking:add.duplicate")}
          message={duplicates
            .map(({ name, city, reference }) => compact([name, city, reference]).join(" · "))
            .join("\n")}
        />
      )}
      <TextField
        control={control}
        name="phone"
        label={t("details.phone")}
        isOptional
        inputMode="tel"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="email"
        label={t("details.email")}
        hint={t("details.emailHint")}
        isOptional
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Stack>
  );
}
