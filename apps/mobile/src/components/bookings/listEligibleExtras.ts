import type { Extra, RoomType } from "@rueda/shared/schemas/events";

/** Omits the extras that require a bed when `roomType` is a pass. */
export function listEligibleExtras(extras: Extra[], roomType: RoomType | undefined): Extra[] {
  return extras.filter((extra) => !extra.requiresBed || roomType !== "pass");
}
