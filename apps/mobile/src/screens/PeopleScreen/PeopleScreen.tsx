import { partition } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListConnectionsQuery } from "../../api/attendeesApi";
import { replaceQueryData } from "../../components/ui/query/replaceQueryData";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { AttendeeList } from "./AttendeeList";
import { GroupList } from "./GroupList";
import { RequestCard } from "./RequestCard";

const views = ["everyone", "group"] as const;

export function PeopleScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("people");
  const userId = useCurrentUser().id;
  const [view, setView] = useState<(typeof views)[number]>("everyone");
  const connectionsQuery = useListConnectionsQuery(eventId);

  const connections = connectionsQuery.currentData ?? [];
  const [incomingRequests, groupConnections] = partition(
    connections,
    ({ state, toUserId }) => state === "requested" && toUserId === userId
  );

  const viewOptions = views.map((value) => ({ value, label: t(`views.${value}`) }));
  const viewPicker = <SegmentedControl options={viewOptions} value={view} onChange={setView} />;
  const requestCards = incomingRequests.map((request) => <RequestCard key={request.id} request={request} />);

  return (
    <Screen variant="embedded" isScrollable={false}>
      {view === "everyone" ? (
        <AttendeeList
          eventId={eventId}
          viewPicker={viewPicker}
          requestCards={requestCards}
          connections={connections}
          onRefresh={connectionsQuery.refetch}
        />
      ) : (
        <GroupList
          query={replaceQueryData(connectionsQuery, groupConnections)}
          header={
            <>
              {viewPicker}
              {requestCards}
            </>
          }
          onFindPeople={() => setView("everyone")}
        />
      )}
    </Screen>
  );
}
