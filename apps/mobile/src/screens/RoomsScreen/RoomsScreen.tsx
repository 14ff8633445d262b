import type { RoomGuest } from "@rueda/shared/schemas/roomAssignments";
import BedDouble from "lucide-react-native/icons/bed-double";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { useGetRoomSuggestionsQuery, useSearchRoomGuestsInfiniteQuery } from "../../api/roomAssignmentsApi";
import { ChipRow } from "../../components/ui/ChipRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SearchField } from "../../components/ui/SearchField";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { RoomChoiceSheet } from "./RoomChoiceSheet";
import { RoomGuestRow } from "./RoomGuestRow";
import { RoommatePickerSheet } from "./RoommatePickerSheet";
import { RoomNumberSheet } from "./RoomNumberSheet";
import { SuggestedPairs } from "./SuggestedPairs";
import type { RoomChoice } from "./usePairGuests";

const filters = ["unmatched", "unnumbered", "numbered"] as const;

export function RoomsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("rooms");
  const { currentData: event } = useGetEventQuery(eventId);
  const [filter, setFilter] = useState<(typeof filters)[number]>("unmatched");
  const [searchText, setSearchText] = useState("");
  const [guestToPair, setGuestToPair] = useState<RoomGuest>();
  const [guestToNumber, setGuestToNumber] = useState<RoomGuest>();
  const [roomChoice, setRoomChoice] = useState<RoomChoice>();
  const query = useDebouncedValue(searchText.trim());
  // A search covers every guest, whichever filter was selected.
  const guestsQuery = useSearchRoomGuestsInfiniteQuery(query ? { eventId, query } : { eventId, filter });
  const { currentData: suggestions = [] } = useGetRoomSuggestionsQuery(eventId);

  const header = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("search")} />
      {query === "" && (
        <ChipRow
          options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      {filter === "unmatched" && query === "" && suggestions.length > 0 && (
        <Stack gap="xl">
          <SuggestedPairs suggestions={suggestions} onRoomChoice={setRoomChoice} />
          <Text variant="heading" role="heading">
            {t("withoutRoommate")}
          </Text>
        </Stack>
      )}
    </>
  );

  return (
    <Screen title={t("title")} subtitle={event?.name} isScrollable={false}>
      <QueryList
        query={guestsQuery}
        header={header}
        separator="divider"
        getKey={(guest) => guest.bookingId}
        renderItem={(guest) => (
          <RoomGuestRow
            guest={guest}
            onPair={() => setGuestToPair(guest)}
            onEditNumber={() => setGuestToNumber(guest)}
          />
        )}
        empty={{ icon: BedDouble, title: query ? t("noMatches") : t(`empty.${filter}`) }}
      />
      {guestToPair && (
        <RoommatePickerSheet
          eventId={eventId}
          guest={guestToPair}
          onRoomChoice={setRoomChoice}
          onClose={() => setGuestToPair(undefined)}
        />
      )}
      {roomChoice && <RoomChoiceSheet {...roomChoice} onClose={() => setRoomChoice(undefined)} />}
      {guestToNumber && <RoomNumberSheet guest={guestToNumber} onClose={() => setGuestToNumber(undefined)} />}
    </Screen>
  );
}
