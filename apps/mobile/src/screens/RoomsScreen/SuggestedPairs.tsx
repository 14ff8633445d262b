import type { RoomSuggestion } from "@rueda/shared/schemas/roomAssignments";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { CountBadge } from "../../components/ui/CountBadge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useToast } from "../../hooks/useToast";
import { useGuestLabels } from "./useGuestLabels";
import { usePairGuests, type RoomChoice } from "./usePairGuests";

/** The next suggestions move up as these are confirmed. */
const VISIBLE_SUGGESTION_COUNT = 5;

interface SuggestedPairsProps {
  suggestions: RoomSuggestion[];
  onRoomChoice: (roomChoice: RoomChoice) => void;
}

export function SuggestedPairs({ suggestions, onRoomChoice }: SuggestedPairsProps) {
  const { t } = useTranslation(["rooms", "common"]);
  const { formatOccupants } = useGuestLabels();
  const { showError } = useToast();
  const { pairGuests } = usePairGuests(onRoomChoice);

  const confirmPair = ({ first, second }: RoomSuggestion) => pairGuests(first, second).catch(showError);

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
            title={formatOccupants({ name: suggestion.first.name, roommateName: suggestion.second.name })}
            trailing={
              <Button label={t("common:actions.confirm")} isCompact onPress={() => confirmPair(suggestion)} />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
