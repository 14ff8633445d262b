import type { RoomSuggestion } from "@rueda/shared/schemas/roomAssignments";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { CountBadge } from "../../components/ui/CountBadge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useToast } from "../../hooks/useToast";
import { listSuggestedGuests, useConfirmSuggestions } from "./useConfirmSuggestions";
import { useGuestLabels } from "./useGuestLabels";
import { usePairGuests, type RoomChoice } from "./usePairGuests";

/** The next suggestions move up as these are confirmed. */
const VISIBLE_SUGGESTION_COUNT = 5;

interface SuggestedRoomsProps {
  eventId: string;
  suggestions: RoomSuggestion[];
  onRoomChoice: (roomChoice: RoomChoice) => void;
  onConfirmAll: () => void;
}

export function SuggestedRooms({ eventId, suggestions, onRoomChoice, onConfirmAll }: SuggestedRoomsProps) {
  const { t } = useTranslation(["rooms", "common"]);
  const { formatNames } = useGuestLabels();
  const { showError } = useToast();
  const { pairGuests } = usePairGuests(onRoomChoice);
  const confirmSuggestions = useConfirmSuggestions(eventId);
  const hasSeveral = suggestions.length > 1;

  function confirmSuggestion(suggestion: RoomSuggestion) {
    const { first, second, others } = suggestion;
    return (others.length === 0 ? pairGuests(first, second) : confirmSuggestions([suggestion])).catch(
      showError
    );
  }

  return (
    <Section
      title={t("suggestions")}
      description={t("suggestionsHint")}
      trailing={<CountBadge count={suggestions.length} />}
    >
      <ListGroup>
        {suggestions.slice(0, VISIBLE_SUGGESTION_COUNT).map((suggestion) => (
          <ListRow
            key={suggestion.first.bookingId}
            title={formatNames(listSuggestedGuests(suggestion))}
            subtitle={suggestion.first.roomOptionName}
            trailing={
              <Button
                label={t("common:actions.confirm")}
                variant={hasSeveral ? "secondary" : "primary"}
                isCompact
                onPress={() => confirmSuggestion(suggestion)}
              />
            }
          />
        ))}
      </ListGroup>
      {hasSeveral && <Button label={t("confirmAll.open")} icon={CheckCheck} onPress={onConfirmAll} />}
    </Section>
  );
}
