import { hasSessionEnded } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { partition } from "es-toolkit";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import type { EmptyStateProps } from "../../components/ui/EmptyState";
import { QueryList } from "../../components/ui/query/QueryList";
import type { QueryState } from "../../components/ui/query/QueryState";
import { replaceQueryData } from "../../components/ui/query/replaceQueryData";
import { SessionItem, type SessionItemProps } from "./SessionItem";

/** Fewer ended sessions do not push the current ones off the screen. */
const MIN_COLLAPSED_COUNT = 3;

interface SessionListProps extends Omit<SessionItemProps, "session"> {
  query: QueryState<unknown>;
  sessions: ProgrammeSession[];
  header?: ReactNode;
  empty: EmptyStateProps;
}

export function SessionList({ query, sessions, header, empty, ...itemProps }: SessionListProps) {
  const { t } = useTranslation("programme");
  const [isExpanded, setIsExpanded] = useState(false);

  const [endedSessions, remainingSessions] = partition(sessions, (session) =>
    hasSessionEnded(session, itemProps.now)
  );
  const isCollapsed =
    !isExpanded && remainingSessions.length > 0 && endedSessions.length >= MIN_COLLAPSED_COUNT;

  return (
    <QueryList
      query={replaceQueryData(query, isCollapsed ? remainingSessions : sessions)}
      header={
        <>
          {header}
          {isCollapsed && (
            <Button
              label={t("showEarlier")}
              icon={ChevronUp}
              variant="ghost"
              isCompact
              onPress={() => setIsExpanded(true)}
            />
          )}
        </>
      }
      getKey={(session) => session.id}
      renderItem={(session) => <SessionItem session={session} {...itemProps} />}
      empty={empty}
    />
  );
}
