import {
  MAX_SHARE_COUNT,
  type BankCredit,
  type CreditBooking,
  type CreditShare
} from "@rueda/shared/schemas/bankStatements";
import { sumBy } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAssignCreditMutation } from "../../api/bankStatementsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { BookingPickerSheet } from "./BookingPickerSheet";
import { buildShareRequest, proposeShares } from "./creditShares";
import { ExcessLabel } from "./ExcessLabel";
import { ShareField } from "./ShareField";
import { listValidShares, shareFormSchema } from "./shareForm";

/** A sheet's header does not scroll. */
const MAX_SUBTITLE_LENGTH = 140;

/** Starts with the booking picker, unless the credit's description names its bookings. */
export function AssignCreditSheet({ credit, onClose }: { credit: BankCredit; onClose: () => void }) {
  const { t } = useTranslation("bankStatements");
  const { formatMoney, formatAmountInput } = useFormatters();
  const { showToast } = useToast();
  const requestId = useRequestId();
  const [assignCredit] = useAssignCreditMutation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { unassignedCents } = credit;

  const formatShare = ({ booking, amountCents }: CreditShare) => ({
    booking,
    amountCents: formatAmountInput(amountCents)
  });
  const form = useZodForm(shareFormSchema, {
    shares: proposeShares(unassignedCents, credit.namedBookings).map(formatShare)
  });
  const { fields, append, replace, remove } = useFieldArray({ control: form.control, name: "shares" });
  const typedShares = useWatch({ control: form.control, name: "shares" });
  const bookings = typedShares.map((share) => share.booking);
  const validShares = listValidShares(typedShares);
  const remainingCents = unassignedCents - sumBy(validShares, (share) => share.amountCents);

  function addBooking(booking: CreditBooking) {
    setIsPickerVisible(false);
    if (remainingCents > 0)
      append(formatShare({ booking, amountCents: remainingCents }), { shouldFocus: false });
    else replace(proposeShares(unassignedCents, [...bookings, booking]).map(formatShare));
  }

  async function saveShares({ shares }: { shares: CreditShare[] }) {
    await assignCredit({
      id: requestId,
      creditId: credit.id,
      expectedVersion: credit.version,
      shares: shares.map(buildShareRequest)
    }).unwrap();
    showToast(t("toasts.credited"));
  }

  const sheetProps = {
    title: t("assign.title", { amount: formatMoney(unassignedCents) }),
    subtitle: credit.description.slice(0, MAX_SUBTITLE_LENGTH)
  };
  const pickerProps = {
    ...sheetProps,
    excludedIds: bookings.map((booking) => booking.id),
    onSelect: addBooking
  };
  if (fields.length === 0) return <BookingPickerSheet {...pickerProps} onClose={onClose} />;

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t("assign.submit", { count: fields.length })}
      onSubmit={saveShares}
      onClose={onClose}
    >
      {fields.map((field, index) => (
        <ShareField
          key={field.id}
          form={form}
          index={index}
          booking={field.booking}
          onRemove={() => remove(index)}
        />
      ))}
      <ExcessLabel shares={validShares} />
      {remainingCents > 0 && (
        <Banner message={t("assign.remaining", { amount: formatMoney(remainingCents) })} />
      )}
      {fields.length < MAX_SHARE_COUNT && (
        <Button
          label={t("assign.add")}
          icon={Plus}
          variant="secondary"
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      {isPickerVisible && <BookingPickerSheet {...pickerProps} onClose={() => setIsPickerVisible(false)} />}
    </FormSheet>
  );
}
