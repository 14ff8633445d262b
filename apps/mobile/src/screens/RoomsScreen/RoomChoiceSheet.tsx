import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePairRoommatesMutation } from "../../api/roomAssignmentsApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { OptionCard } from "../../components/ui/OptionCard";
import { Stack } from "../../components/ui/Stack";
import { useToast } from "../../hooks/useToast";
import { useGuestLabels } from "./useGuestLabels";
import type { RoomChoice } from "./usePairGuests";

export function RoomChoiceSheet({ first, second, onClose }: RoomChoice & { onClose: () => void }) {
  const { t } = useTranslation("rooms");
  const { showToast } = useToast();
  const { formatOccupants } = useGuestLabels();
  const [pairRoommates] = usePairRoommatesMutation();
  const [roomNumber, setRoomNumber] = useState(first.roomNumber);

  async function confirmPair() {
    await pairRoommates({
      bookingId: first.bookingId,
      roommateBookingId: second.bookingId,
      roomNumber
    }).unwrap();
    showToast(t("paired"));
  }

  return (
    <ConfirmSheet
      isVisible
      title={t("choice.title")}
      message={t("choice.message")}
      confirmLabel={t("choice.confirm", { roomNumber })}
      onConfirm={confirmPair}
      onClose={onClose}
    >
      <Stack gap="sm">
        {[
          { guest: first, movedGuest: second },
          { guest: second, movedGuest: first }
        ].map(({ guest, movedGuest }) => (
          <OptionCard
            key={guest.bookingId}
            icon={KeyRound}
            label={t("room", { roomNumber: guest.roomNumber })}
            description={t(movedGuest.roommates.length > 0 ? "choice.groupMoves" : "choice.moves", {
              name: formatOccupants(movedGuest),
              roomNumber: movedGuest.roomNumber
            })}
            isSelected={guest.roomNumber === roomNumber}
            onPress={() => setRoomNumber(guest.roomNumber)}
          />
        ))}
      </Stack>
    </ConfirmSheet>
  );
}
