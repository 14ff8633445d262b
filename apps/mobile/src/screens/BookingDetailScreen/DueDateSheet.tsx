import { getDueDateRange } from "@rueda/shared/rules/bookingChanges";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { getUnpaidCents } from "@rueda/shared/rules/instalments";
import { moveDueDateRequestSchema } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useMoveDueDateMutation } from "../../api/bookingChangesApi";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormSheet } from "../../components/forms/FormSheet";
import { SelectField } from "../../components/forms/SelectField";
import { useBookingDisplayValues } from "../../hooks/bookings/useBookingDisplayValues";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useNow } from "../../hooks/useNow";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";

const formSchema = moveDueDateRequestSchema.pick({ dueDate: true }).extend({ index: z.int() });

export function DueDateSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation(["changes", "booking"]);
  const { formatDate, formatMoney } = useFormatters();
  const { showToast } = useToast();
  const [moveDueDate] = useMoveDueDateMutation();
  const displayValues = useBookingDisplayValues(booking);
  const today = getLocalDate(useNow(), booking.event.timeZone);

  const unpaidInstalments = booking.instalments.filter((instalment) => getUnpaidCents(instalment) > 0);
  // A payment that arrives meanwhile must not move the selection to another instalment.
  const [initialIndex] = useState(unpaidInstalments[0]?.index ?? 0);
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    formSchema,
    { index: initialIndex, dueDate: "" },
    { version: booking.version, displayValues }
  );
  const index = useWatch({ control: form.control, name: "index" });
  const { minDate, maxDate } = getDueDateRange(booking, index, today);

  async function saveDueDate(values: z.infer<typeof formSchema>) {
    await saveChanges(values, ({ expectedVersion }) =>
      moveDueDate({ ...values, bookingId: booking.id, expectedVersion }).unwrap()
    );
    showToast(t("dueDate.moved"));
  }

  return (
    <FormSheet
      form={form}
      title={t("dueDate.title")}
      subtitle={booking.attendeeName}
      concurrentChanges={concurrentChanges}
      onSubmit={saveDueDate}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="index"
        label={t("dueDate.instalment")}
        options={unpaidInstalments.map((instalment) => ({
          value: instalment.index,
          label: `${formatDate(instalment.dueDate)} · ${formatMoney(getUnpaidCents(instalment))}`,
          description: t("booking:instalments.number", { number: instalment.index + 1 })
        }))}
      />
      <DateTimeField
        control={form.control}
        name="dueDate"
        mode="date"
        label={t("dueDate.newDate")}
        hint={t("dueDate.hint")}
        minimumDate={minDate}
        maximumDate={maxDate}
      />
    </FormSheet>
  );
}
