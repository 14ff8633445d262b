import { roomNumberRequestSchema, type RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { useRemoveFromRoomMutation, useSetRoomNumberMutation } from "../../api/roomAssignmentsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useGuestLabels } from "./useGuestLabels";

export function RoomNumberSheet({ guest, onClose }: { guest: RoomGuest; onClose: () => void }) {
  const { t } = useTranslation("rooms");
  const { formatOccupants } = useGuestLabels();
  const form = useZodForm(roomNumberRequestSchema, { roomNumber: guest.roomNumber ?? "" });
  const [setRoomNumber] = useSetRoomNumberMutation();
  const [removeFromRoom, { error }] = useRemoveFromRoomMutation();

  async function splitPair() {
    const result = await removeFromRoom(guest.bookingId);
    if (!result.error) onClose();
  }

  return (
    <FormSheet
      form={form}
      title={formatOccupants(guest)}
      onSubmit={(values) => setRoomNumber({ ...values, bookingId: guest.bookingId }).unwrap()}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="roomNumber"
        label={t("roomNumber")}
        hint={t("roomNumberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {guest.roommateBookingId !== null && (
        <Button label={t("splitPair")} variant="secondary" icon={Unlink} isCompact onPress={splitPair} />
      )}
      <ErrorBanner error={error} />
    </FormSheet>
  );
}
