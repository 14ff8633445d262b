import type { ConnectionListItem } from "@rueda/shared/schemas/attendees";
import type { DanceRole } from "@rueda/shared/schemas/danceRoles";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useListAttendeesInfiniteQuery } from "../../api/attendeesApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { ChipRow } from "../../components/ui/ChipRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { SearchField } from "../../components/ui/SearchField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { AttendeeRow } from "./AttendeeRow";
import { ListingPrompt } from "./ListingPrompt";

const roleFilters = [undefined, "leader", "follower"] as const;

interface AttendeeListProps {
  eventId: string;
  viewPicker: ReactNode;
  requestCards: ReactNode;
  connections: ConnectionListItem[];
  onRefresh: () => unknown;
}

export function AttendeeList({
  eventId,
  viewPicker,
  requestCards,
  connections,
  onRefresh
}: AttendeeListProps) {
  const { t } = useTranslation(["people", "questions"]);
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(searchText.trim());
  const asksDanceRole = useGetEventQuery(eventId).currentData?.asksDanceRole;
  const [selectedRole, setSelectedRole] = useState<DanceRole>();
  const danceRole = asksDanceRole ? selectedRole : undefined;
  const attendeesQuery = useListAttendeesInfiniteQuery({ eventId, query, danceRole });
  const emptyReason = query ? "noMatches" : "nobodyListed";

  return (
    <QueryList
      query={{ ...attendeesQuery, refetch: () => Promise.all([attendeesQuery.refetch(), onRefresh()]) }}
      header={
        <>
          {viewPicker}
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("search")} />
          {asksDanceRole && (
            <ChipRow
              options={roleFilters.map((value) => ({
                value,
                label: t(`questions:roles.groups.${value ?? "all"}`)
              }))}
              value={danceRole}
              onChange={setSelectedRole}
            />
          )}
          {!query && requestCards}
          {!query && <ListingPrompt eventId={eventId} />}
        </>
      }
      separator="divider"
      getKey={(attendee) => attendee.id}
      renderItem={(attendee) => (
        <AttendeeRow
          eventId={eventId}
          attendee={attendee}
          connection={connections.find(({ peer }) => peer.id === attendee.id)}
        />
      )}
      empty={{
        icon: UserSearch,
        title: t(danceRole ? "noMatches.title" : `${emptyReason}.title`),
        message: t(`${emptyReason}.message`)
      }}
    />
  );
}
