import type { ClaimPreview } from "@rueda/shared/schemas/bookingLinks";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useClaimBookingMutation } from "../../api/bookingLinksApi";
import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { ConditionsAcceptance } from "../../components/bookings/ConditionsAcceptance";
import { EventSummary } from "../../components/events/EventSummary";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useConditionsAcceptance } from "../../hooks/bookings/useConditionsAcceptance";
import { useToast } from "../../hooks/useToast";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";

interface ClaimReviewProps {
  code: string;
  preview: ClaimPreview;
  /** Reloads `preview`, whose conditions may have changed. */
  onRefusal: () => Promise<void>;
}

export function ClaimReview({ code, preview, onRefusal }: ClaimReviewProps) {
  const { t } = useTranslation(["guests", "changes"]);
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const formatOption = useOptionFormatter();
  const { showToast } = useToast();
  const { name } = useCurrentUser();
  const { refetch: refetchBookings } = useGetMyBookingsQuery();
  const [claimBooking, { error }] = useClaimBookingMutation();
  const { conditions } = preview.event;
  const { acceptedConditions, acceptanceProps } = useConditionsAcceptance(conditions);

  async function submitClaim() {
    const { data: booking } = await claimBooking({ code, acceptedConditions });
    if (!booking) return onRefusal();
    // My booking reads the list, and would report the booking as missing.
    await refetchBookings();
    showToast(t("claim.done"));
    router.replace(`/bookings/${booking.id}`);
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t("claim.submit")} onPress={submitClaim} />
    </>
  );

  return (
    <Screen title={t("claim.title")} footer={footer}>
      <EventSummary event={preview.event} />
      <Card>
        <DetailRow label={t("claim.bookedFor")} value={preview.attendeeName} />
        <DetailRow label={t("claim.option")} value={formatOption(preview)} />
        <DetailRow label={t("claim.total")} value={formatMoney(preview.totalCents)} />
        <DetailRow label={t("changes:leftToPay")} value={formatMoney(preview.outstandingCents)} isStrong />
      </Card>
      <Banner message={t("claim.consequence", { name })} />
      {conditions ? <ConditionsAcceptance conditions={conditions} {...acceptanceProps} /> : null}
    </Screen>
  );
}
