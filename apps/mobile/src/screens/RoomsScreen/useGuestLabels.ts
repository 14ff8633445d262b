import { MIN_BEDS_PER_ROOM } from "@rueda/shared/schemas/events";
import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

export function useGuestLabels() {
  const { t } = useTranslation(["rooms", "manage"]);

  function formatNames(guests: { name: string }[]): string {
    const names = guests.map(({ name }) => name || t("manage:deletedAccount"));
    return names.length > 1
      ? t("pair", { first: names.slice(0, -1).join(", "), second: names.at(-1) })
      : names.join();
  }

  return {
    formatNames,
    formatOccupants: (guest: RoomGuest) => formatNames([guest, ...guest.roommates]),
    /** What helps staff to choose a roommate. */
    formatMatchingHint({
      roomNumber,
      roomOptionName,
      bedsPerRoom,
      roommates,
      city,
      requestedRoommateName
    }: RoomGuest): string {
      return compact([
        roomNumber && t("room", { roomNumber }),
        roomOptionName,
        bedsPerRoom > MIN_BEDS_PER_ROOM &&
          t("occupancy", { occupantCount: roommates.length + 1, bedsPerRoom }),
        city,
        requestedRoommateName ? t("requested", { name: requestedRoommateName }) : t("noRequest")
      ]).join(" · ");
    }
  };
}
