import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { UnregisteredAttendee } from "@rueda/shared/schemas/bookingLinks";
import type { Booking } from "@rueda/shared/schemas/bookings";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { useRevokeAccessLinkMutation } from "../../api/bookingLinksApi";
import { useShareAccessLink } from "../../hooks/bookingLinks/useShareAccessLink";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Button } from "../ui/Button";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

interface AccessLinkActionsProps {
  booking: Booking;
  attendee: UnregisteredAttendee;
}

export function AccessLinkActions({ booking, attendee }: AccessLinkActionsProps) {
  const { t } = useTranslation("guests");
  const { formatDateTime } = useFormatters();
  const { showToast, showError } = useToast();
  const shareAccessLink = useShareAccessLink(booking, attendee);
  const [revokeAccessLink] = useRevokeAccessLinkMutation();
  const replaceSheet = useSheet();
  const revokeSheet = useSheet();
  const { linkCreatedAt } = attendee;

  // Errors are toasts, because a claim unmounts this component.
  const sendLink = () => shareAccessLink().catch(showError);

  async function revokeLink() {
    const { error } = await revokeAccessLink(booking.id);
    if (error) showError(error);
    else showToast(t("link.revoked"));
  }

  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={linkCreatedAt ? t("link.sendNew") : t("link.send")}
        isDisabled={!isBookingActive(booking)}
        onPress={linkCreatedAt ? replaceSheet.openSheet : sendLink}
      />
      {linkCreatedAt !== null && (
        <Stack gap="none">
          <Text variant="caption" color="textMuted" align="center">
            {t("link.created", { date: formatDateTime(linkCreatedAt, booking.event.timeZone) })}
          </Text>
          <Button variant="ghost" label={t("link.revoke")} onPress={revokeSheet.openSheet} />
        </Stack>
      )}
      <ConfirmSheet
        title={t("link.replaceTitle")}
        message={t("link.replaceMessage")}
        confirmLabel={t("link.replace")}
        onConfirm={sendLink}
        {...replaceSheet.sheetProps}
      />
      <ConfirmSheet
        title={t("link.revokeTitle")}
        message={t("link.revokeMessage")}
        confirmLabel={t("link.revokeConfirm")}
        isDestructive
        onConfirm={revokeLink}
        {...revokeSheet.sheetProps}
      />
    </Stack>
  );
}
