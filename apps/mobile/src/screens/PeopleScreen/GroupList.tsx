import type { ConnectionListItem } from "@rueda/shared/schemas/attendees";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryList } from "../../components/ui/query/QueryList";
import type { QueryState } from "../../components/ui/query/QueryState";
import { AttendeeRow } from "./AttendeeRow";

interface GroupListProps {
  /** Accepted connections and sent requests. */
  query: QueryState<ConnectionListItem[]>;
  header: ReactNode;
  onFindPeople: () => void;
}

export function GroupList({ query, header, onFindPeople }: GroupListProps) {
  const { t } = useTranslation("people");

  return (
    <QueryList
      query={query}
      header={header}
      separator="divider"
      getKey={(connection) => connection.id}
      renderItem={(connection) => (
        <AttendeeRow eventId={connection.eventId} attendee={connection.peer} connection={connection} />
      )}
      empty={{
        icon: Users,
        title: t("emptyGroup.title"),
        message: t("emptyGroup.message"),
        action: { label: t("emptyGroup.action"), onPress: onFindPeople }
      }}
    />
  );
}
