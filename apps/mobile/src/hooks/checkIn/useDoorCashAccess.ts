import { isDuringEvent } from "@rueda/shared/rules/entry";
import type { EventDetail } from "@rueda/shared/schemas/events";

import { useCurrentUser } from "../accounts/useCurrentUser";
import { useNow } from "../useNow";

/** Includes unassigned staff, who can assign themselves in `CashDutyGate`. */
export function useDoorCashAccess(event: EventDetail) {
  const user = useCurrentUser();
  const now = useNow();
  const canRecordCash = user.role === "staff" || event.collaborators.some(({ id }) => id === user.id);
  return {
    canRecordCash,
    canSell: canRecordCash && event.status !== "cancelled" && isDuringEvent(event, now)
  };
}
