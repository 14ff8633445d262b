import { getInvalidReason, type ScanCredential } from "@rueda/shared/rules/entry";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { GuestDetails } from "../../components/checkIn/GuestDetails";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Banner } from "../../components/ui/Banner";
import { Text } from "../../components/ui/Text";
import { useCurrentGuest } from "../../hooks/checkIn/useCurrentGuest";
import { useUndoConfirmation } from "../../hooks/checkIn/useUndoConfirmation";

interface GuestSheetProps {
  event: EventDetail;
  /** As it was selected, so that an undo applies to the check-in that the user saw. */
  guest: Guest;
  onCheckIn: (credential: ScanCredential) => Promise<unknown>;
  onClose: () => void;
}

/** Offers the check-in for any status, because the list can predate a payment made at the door. */
export function GuestSheet({ event, guest, onCheckIn, onClose }: GuestSheetProps) {
  const { t } = useTranslation(["entry", "manage"]);
  const getUndoProps = useUndoConfirmation(event.id);
  const invalidReason = getInvalidReason(useCurrentGuest(event.id, guest));

  if (guest.checkedInAt && !invalidReason) {
    const { message, ...undoProps } = getUndoProps(guest);
    return (
      <ConfirmSheet isVisible isDestructive onClose={onClose} {...undoProps}>
        <GuestDetails event={event} guest={guest} />
        <Text color="textMuted">{message}</Text>
      </ConfirmSheet>
    );
  }

  return (
    <ConfirmSheet
      isVisible
      title={guest.name || t("manage:deletedAccount")}
      message={invalidReason ? undefined : t("guest.identityHint")}
      confirmLabel={invalidReason ? t("guest.checkAgain") : t("guest.checkIn")}
      onConfirm={() => onCheckIn({ bookingId: guest.bookingId, tokenHash: guest.tokenHash })}
      onClose={onClose}
    >
      {invalidReason && <Banner tone="danger" message={t(`reasons.${invalidReason}`)} />}
      <GuestDetails event={event} guest={guest} />
    </ConfirmSheet>
  );
}
