import { getInvalidReason, type ScanCredential } from "@rueda/shared/rules/entry";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { useTranslation } from "react-i18next";

import { GuestDetails } from "../../components/checkIn/GuestDetails";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Banner } from "../../components/ui/Banner";
import { useUndoConfirmation } from "../../hooks/checkIn/useUndoConfirmation";

interface GuestSheetProps {
  eventId: string;
  guest: Guest;
  onCheckIn: (credential: ScanCredential) => Promise<void>;
  onClose: () => void;
}

/** Offers the check-in for any status, because the list can predate a payment made at the door. */
export function GuestSheet({ eventId, guest, onCheckIn, onClose }: GuestSheetProps) {
  const { t } = useTranslation(["entry", "manage"]);
  const getUndoProps = useUndoConfirmation(eventId);
  const invalidReason = getInvalidReason(guest);

  if (guest.checkedInAt && !invalidReason) {
    return (
      <ConfirmSheet isVisible isDestructive onClose={onClose} {...getUndoProps(guest)}>
        <GuestDetails guest={guest} />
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
      <GuestDetails guest={guest} />
    </ConfirmSheet>
  );
}
