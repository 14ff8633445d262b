import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { usePairRoommatesMutation } from "../../api/roomAssignmentsApi";
import { useToast } from "../../hooks/useToast";

const roomChoiceErrorSchema = z.object({
  code: z.literal("ROOM_CHOICE_REQUIRED"),
  details: z.object({ roomNumber: z.string(), roommateRoomNumber: z.string() })
});

type NumberedGuest = RoomGuest & { roomNumber: string };

/** Two guests who cannot be paired until staff select one of their rooms. */
export interface RoomChoice {
  first: NumberedGuest;
  second: NumberedGuest;
}

/** `pairGuests` calls `onRoomChoice` when each guest has a room, and rejects with any other error. */
export function usePairGuests(onRoomChoice: (roomChoice: RoomChoice) => void) {
  const { t } = useTranslation("rooms");
  const { showToast } = useToast();
  const [pairRoommates, { isLoading: isPairing }] = usePairRoommatesMutation();

  async function pairGuests(first: RoomGuest, second: RoomGuest): Promise<void> {
    const { error } = await pairRoommates({
      bookingId: first.bookingId,
      roommateBookingId: second.bookingId
    });
    if (!error) return showToast(t("paired"));

    const details = roomChoiceErrorSchema.safeParse(error).data?.details;
    if (!details) throw error;
    onRoomChoice({
      first: { ...first, roomNumber: details.roomNumber },
      second: { ...second, roomNumber: details.roommateRoomNumber }
    });
  }

  return { pairGuests, isPairing };
}
