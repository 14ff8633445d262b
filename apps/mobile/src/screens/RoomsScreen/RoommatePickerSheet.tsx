import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { flattenPages } from "../../api/client/pagination";
import { useSearchRoomGuestsInfiniteQuery } from "../../api/roomAssignmentsApi";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { Avatar } from "../../components/ui/Avatar";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { ListRow } from "../../components/ui/ListRow";
import { QueryView } from "../../components/ui/query/QueryView";
import { SearchField } from "../../components/ui/SearchField";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { countFreeBeds } from "./countFreeBeds";
import { useGuestLabels } from "./useGuestLabels";
import { usePairGuests, type RoomChoice } from "./usePairGuests";

interface RoommatePickerSheetProps {
  eventId: string;
  guest: RoomGuest;
  onRoomChoice: (roomChoice: RoomChoice) => void;
  onClose: () => void;
}

/** True when `candidate` is in another room, whose occupants all fit into the room of `guest`. */
function canShareRoom(guest: RoomGuest, candidate: RoomGuest): boolean {
  const occupants = [candidate, ...candidate.roommates];
  return (
    occupants.length <= countFreeBeds(guest) &&
    occupants.every(({ bookingId }) => bookingId !== guest.bookingId)
  );
}

export function RoommatePickerSheet({ eventId, guest, onRoomChoice, onClose }: RoommatePickerSheetProps) {
  const { t } = useTranslation("rooms");
  const { formatOccupants, formatMatchingHint } = useGuestLabels();
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(searchText.trim());
  const guestsQuery = useSearchRoomGuestsInfiniteQuery({
    eventId,
    filter: "unmatched",
    roomOptionId: guest.roomOptionId,
    query
  });
  const { pairGuests, isPairing } = usePairGuests(onRoomChoice);
  const [error, setError] = useState<unknown>();

  function renderCandidates(candidates: RoomGuest[]) {
    if (candidates.length === 0) return <Text color="textMuted">{t("noCandidates")}</Text>;
    return candidates.map((candidate) => (
      <ListRow
        key={candidate.bookingId}
        leading={<Avatar name={candidate.name} />}
        title={formatOccupants(candidate)}
        subtitle={formatMatchingHint(candidate)}
        isDisabled={isPairing}
        onPress={() => pairGuests(guest, candidate).then(onClose, setError)}
      />
    ));
  }

  return (
    <BottomSheet
      isVisible
      title={t("roommateFor", { name: guest.name })}
      subtitle={formatMatchingHint(guest)}
      footer={error !== undefined && <ErrorBanner error={error} />}
      isDismissible={!isPairing}
      onClose={onClose}
    >
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("search")} />
      <Stack gap="none">
        <QueryView query={guestsQuery}>
          {(data) =>
            renderCandidates(flattenPages(data).filter((candidate) => canShareRoom(guest, candidate)))
          }
        </QueryView>
      </Stack>
      {guestsQuery.hasNextPage && (
        <Button label={t("showMore")} variant="secondary" onPress={() => guestsQuery.fetchNextPage()} />
      )}
    </BottomSheet>
  );
}
