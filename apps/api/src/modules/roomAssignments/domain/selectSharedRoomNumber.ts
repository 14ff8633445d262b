import { AppError } from "../../../appError.ts";

/** The room of new roommates. When each has one, `selectedRoomNumber` must be one of the two. */
export function selectSharedRoomNumber(
  roomNumber: string | null,
  roommateRoomNumber: string | null,
  selectedRoomNumber: string | undefined
): string | null {
  if (!roomNumber || !roommateRoomNumber) return roomNumber ?? roommateRoomNumber;
  if (selectedRoomNumber === roomNumber || selectedRoomNumber === roommateRoomNumber)
    return selectedRoomNumber;
  throw new AppError("ROOM_CHOICE_REQUIRED", `roomNumber must be ${roomNumber} or ${roommateRoomNumber}`, {
    roomNumber,
    roommateRoomNumber
  });
}
