import type { Guest } from "@rueda/shared/schemas/checkIn";
import type { EventDetail } from "@rueda/shared/schemas/events";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { EntryResult } from "../../components/checkIn/EntryResult";
import { QueryList } from "../../components/ui/query/QueryList";
import { SearchField } from "../../components/ui/SearchField";
import { useGuestListQuery } from "../../hooks/checkIn/useGuestListQuery";
import { useScanSubmission } from "../../hooks/checkIn/useScanSubmission";
import { createDoorCheckpoint } from "../../store/checkIn/createDoorCheckpoint";
import { GuestRow } from "./GuestRow";
import { GuestSheet } from "./GuestSheet";
import { useGuestSearch } from "./useGuestSearch";

export function GuestList({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["entry", "common"]);
  const [searchText, setSearchText] = useState("");
  const [selectedGuest, setSelectedGuest] = useState<Guest>();
  const guestsQuery = useGuestListQuery(event.id);
  const matches = useGuestSearch(guestsQuery.data, searchText);
  const { decision, submitCredential, dismissDecision } = useScanSubmission(createDoorCheckpoint(event.id));

  function selectGuest(guest: Guest) {
    Keyboard.dismiss();
    setSelectedGuest(guest);
  }

  return (
    <>
      <QueryList
        query={{ ...guestsQuery, data: matches, currentData: matches }}
        header={
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("guestList.search")} />
        }
        separator="divider"
        getKey={(guest) => guest.bookingId}
        renderItem={(guest) => (
          <GuestRow guest={guest} timeZone={event.timeZone} onPress={() => selectGuest(guest)} />
        )}
        empty={{
          icon: UserSearch,
          title: t("guestList.empty"),
          message: searchText ? t("guestList.noMatchesHint") : t("guestList.emptyHint")
        }}
      />
      {selectedGuest && (
        <GuestSheet
          event={event}
          guest={selectedGuest}
          onCheckIn={submitCredential}
          onClose={() => setSelectedGuest(undefined)}
        />
      )}
      {decision && !selectedGuest && (
        <EntryResult
          event={event}
          decision={decision}
          dismissLabel={t("common:actions.done")}
          onDismiss={dismissDecision}
        />
      )}
    </>
  );
}
