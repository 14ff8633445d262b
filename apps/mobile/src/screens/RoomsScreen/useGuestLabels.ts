import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

export function useGuestLabels() {
  const { t } = useTranslation(["rooms", "manage"]);

  return {
    /** The guest's name, with the roommate's when they are a pair. */
    formatOccupants({ name, roommateName }: Pick<RoomGuest, "name" | "roommateName">): string {
      const first = name || t("manage:deletedAccount");
      return roommateName === null
        ? first
        : t("pair", { first, second: roommateName || t("manage:deletedAccount") });
    },
    /** What helps staff to choose a roommate. */
    formatMatchingHint({ roomNumber, city, requestedRoommateName }: RoomGuest): string {
      return compact([
        roomNumber && t("room", { roomNumber }),
        city,
        requestedRoommateName ? t("requested", { name: requestedRoommateName }) : t("noRequest")
      ]).join(" · ");
    }
  };
}
