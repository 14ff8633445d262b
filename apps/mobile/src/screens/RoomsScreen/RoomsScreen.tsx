import {
  MAX_BULK_ROOM_COUNT,
  type RoomGuest,
  type RoomSuggestion
} from "@rueda/shared/schemas/roomAssignments";
import BedDouble from "lucide-react-native/icons/bed-double";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { flattenPages } from "../../api/client/pagination";
import { useGetEventQuery } from "../../api/eventsApi";
import { useGetRoomSuggestionsQuery, useSearchRoomGuestsInfiniteQuery } from "../../api/roomAssignmentsApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Button } from "../../components/ui/Button";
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
import { RoomRangeSheet, type RangeAction } from "./RoomRangeSheet";
import { SuggestedRooms } from "./SuggestedRooms";
import { useConfirmSuggestions } from "./useConfirmSuggestions";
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
  const [suggestionsToConfirm, setSuggestionsToConfirm] = useState<RoomSuggestion[]>();
  const [rangeAction, setRangeAction] = useState<RangeAction>();
  const confirmSuggestions = useConfirmSuggestions(eventId);
  const query = useDebouncedValue(searchText.trim());
  // A search covers every guest, whichever filter was selected.
  const guestsQuery = useSearchRoomGuestsInfiniteQuery(query ? { eventId, query } : { eventId, filter });
  const { currentData: suggestions = [] } = useGetRoomSuggestionsQuery(eventId);

  const guests = flattenPages(guestsQuery.currentData);
  const [firstGuest] = guests;
  const action = filter === "numbered" ? "clearRange" : "numberRange";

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
          <SuggestedRooms
            eventId={eventId}
            suggestions={suggestions}
            onRoomChoice={setRoomChoice}
            onConfirmAll={() => setSuggestionsToConfirm(suggestions.slice(0, MAX_BULK_ROOM_COUNT))}
          />
          <Text variant="heading" role="heading">
            {t("withoutRoommate")}
          </Text>
        </Stack>
      )}
      {filter !== "unmatched" && query === "" && firstGuest && (
        <Button
          label={t(`${action}.title`)}
          variant={action === "numberRange" ? "primary" : "secondary"}
          isCompact
          onPress={() => setRangeAction({ action, initialOptionId: firstGuest.roomOptionId })}
        />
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
      {guestToNumber && (
        <RoomNumberSheet
          guest={guests.find(({ bookingId }) => bookingId === guestToNumber.bookingId) ?? guestToNumber}
          onClose={() => setGuestToNumber(undefined)}
        />
      )}
      {suggestionsToConfirm && (
        <ConfirmSheet
          isVisible
          title={t("confirmAll.title")}
          message={t("confirmAll.message")}
          confirmLabel={t("confirmAll.submit", { roomCount: suggestionsToConfirm.length })}
          onConfirm={() => confirmSuggestions(suggestionsToConfirm)}
          onClose={() => setSuggestionsToConfirm(undefined)}
        />
      )}
      {rangeAction && event && (
        <RoomRangeSheet {...rangeAction} event={event} onClose={() => setRangeAction(undefined)} />
      )}
    </Screen>
  );
}
