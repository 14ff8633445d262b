import { offerTransferRequestSchema } from "@rueda/shared/schemas/bookingTransfers";
import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import HandCoins from "lucide-react-native/icons/hand-coins";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";

import { useOfferTransferMutation } from "../../api/bookingTransfersApi";
import { TextField } from "../../components/forms/TextField";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useMyBookingQuery } from "../../hooks/bookings/useMyBookingQuery";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";

export function TransferScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("changes");
  const { showToast } = useToast();
  const { data: booking } = useMyBookingQuery(bookingId);
  const [offerTransfer, { error }] = useOfferTransferMutation();
  const transferId = useRequestId();
  const form = useZodForm(offerTransferRequestSchema, { id: transferId, email: "" });
  const { discardSheet, disableGuard } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    const result = await offerTransfer({ ...values, bookingId });
    if (result.error) return;
    showToast(t("transfer.sent"));
    disableGuard();
    router.dismissTo(`/bookings/${bookingId}`);
  });

  return (
    <Screen
      title={t("transfer.title")}
      subtitle={booking?.event.name}
      footer={<Button label={t("transfer.send")} onPress={submitForm} />}
    >
      <TextField
        control={form.control}
        name="email"
        label={t("transfer.email")}
        hint={t("transfer.emailHint")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorBanner error={error} />
      <Section title={t("transfer.stepsTitle")}>
        <ListGroup>
          <ListRow
            icon={UserCheck}
            title={t("transfer.acceptStep")}
            subtitle={t("transfer.acceptStepHint")}
          />
          <ListRow
            icon={BadgeCheck}
            title={t("transfer.approveStep")}
            subtitle={t("transfer.approveStepHint")}
          />
          <ListRow
            icon={HandCoins}
            title={t("transfer.settleStep")}
            subtitle={t("transfer.settleStepHint")}
          />
        </ListGroup>
      </Section>
      {discardSheet}
    </Screen>
  );
}
