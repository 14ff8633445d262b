import {
  roomNumberRequestSchema,
  type RoomGuest,
  type RoomNumberRequest
} from "@rueda/shared/schemas/roomAssignments";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import {
  useGetGuestAssignmentQuery,
  useRemoveFromRoomMutation,
  useSetRoomNumberMutation
} from "../../api/roomAssignmentsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useToast } from "../../hooks/useToast";
import { useGuestLabels } from "./useGuestLabels";

export function RoomNumberSheet({ guest, onClose }: { guest: RoomGuest; onClose: () => void }) {
  const { t } = useTranslation(["rooms", "common"]);
  const { showToast } = useToast();
  const { formatNames, formatOccupants } = useGuestLabels();
  const [setRoomNumber] = useSetRoomNumberMutation();
  const [removeFromRoom, { error: removalError }] = useRemoveFromRoomMutation();

  // A concurrent change can take `guest` out of the filtered list, so the sheet has its own query.
  const { bookingId, roommates } = guest;
  const { roomNumber, roommateName, version } = useGetGuestAssignmentQuery(bookingId).currentData ?? guest;
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    roomNumberRequestSchema,
    { roomNumber: roomNumber ?? "" },
    { version, displayValues: { [t("roomNumber")]: roomNumber ?? "", [t("roommate")]: roommateName ?? "" } }
  );

  async function saveRoomNumber(values: RoomNumberRequest) {
    await saveChanges(values, ({ expectedVersion }) =>
      setRoomNumber({ ...values, bookingId, expectedVersion }).unwrap()
    );
    showToast(t("common:saved"));
  }

  async function removeOccupant(occupant: Pick<RoomGuest, "bookingId" | "version">) {
    const result = await removeFromRoom({ bookingId: occupant.bookingId, expectedVersion: occupant.version });
    if (result.error) return;
    showToast(t("common:saved"));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={formatOccupants(guest)}
      concurrentChanges={concurrentChanges}
      onSubmit={saveRoomNumber}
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
      {roommates.length > 1 && (
        <Stack gap="sm">
          {[guest, ...roommates].map((occupant) => (
            <Button
              key={occupant.bookingId}
              label={t("removeOccupant", { name: formatNames([occupant]) })}
              variant="secondary"
              icon={Unlink}
              isCompact
              onPress={() => removeOccupant(occupant)}
            />
          ))}
        </Stack>
      )}
      {roommates.length <= 1 && roommateName !== null && (
        <Stack gap="sm">
          <Button
            label={t("splitPair")}
            variant="secondary"
            icon={Unlink}
            isCompact
            onPress={() => removeOccupant({ bookingId, version })}
          />
          {roomNumber !== null && (
            <Text variant="caption" color="textMuted">
              {t("splitHint", { name: roommateName, roomNumber })}
            </Text>
          )}
        </Stack>
      )}
      <ErrorBanner error={removalError} />
    </FormSheet>
  );
}
