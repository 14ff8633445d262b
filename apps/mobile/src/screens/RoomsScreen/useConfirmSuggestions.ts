import type { RoomGuest, RoomSuggestion } from "@rueda/shared/schemas/roomAssignments";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useConfirmSuggestionsMutation } from "../../api/roomAssignmentsApi";
import { useToast } from "../../hooks/useToast";

export function listSuggestedGuests({ first, second, others }: RoomSuggestion): RoomGuest[] {
  return [first, second, ...others];
}

/** Returns a function that confirms suggestions and shows the counts. It rejects with the request's error. */
export function useConfirmSuggestions(eventId: string) {
  const { t } = useTranslation("rooms");
  const { showToast } = useToast();
  const [confirmGroups] = useConfirmSuggestionsMutation();

  return async function confirmSuggestions(suggestions: RoomSuggestion[]): Promise<void> {
    const groups = suggestions.map((suggestion) =>
      listSuggestedGuests(suggestion).map((guest) => guest.bookingId)
    );
    const { confirmedCount, skippedCount } = await confirmGroups({ eventId, groups }).unwrap();
    const sentences = [
      confirmedCount > 0 && t("confirmAll.confirmed", { count: confirmedCount }),
      skippedCount > 0 && t("confirmAll.skipped", { skippedCount })
    ];
    showToast(compact(sentences).join(" "));
  };
}
