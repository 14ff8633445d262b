import { hasSessionEnded, isSessionRunning, listOverlappingSessions } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { SessionCard } from "../../components/programme/SessionCard";
import { Badge } from "../../components/ui/Badge";
import { IconLabel } from "../../components/ui/IconLabel";
import { FavouriteButton } from "./FavouriteButton";

export interface SessionItemProps {
  session: ProgrammeSession;
  favourites: ProgrammeSession[];
  timeZone: string;
  now: Date;
}

export function SessionItem({ session, favourites, timeZone, now }: SessionItemProps) {
  const { t } = useTranslation("programme");
  const isFavourite = favourites.includes(session);
  const overlappingSessions = isFavourite ? listOverlappingSessions(session, favourites) : [];

  return (
    <SessionCard
      session={session}
      timeZone={timeZone}
      isMuted={hasSessionEnded(session, now)}
      badge={isSessionRunning(session, now) && <Badge label={t("running")} tone="success" />}
      trailing={<FavouriteButton session={session} isFavourite={isFavourite} />}
    >
      {overlappingSessions.map(({ id, title }) => (
        <IconLabel
          key={id}
          icon={TriangleAlert}
          variant="caption"
          color="danger"
          label={t("overlap", { title })}
        />
      ))}
    </SessionCard>
  );
}
