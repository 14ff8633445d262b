import type { User } from "@rueda/shared/schemas/accounts";
import { useTranslation } from "react-i18next";

import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { ListRow } from "../ui/ListRow";

/** A user as staff see them: the e-mail address distinguishes equal names. */
export function UserRow({ user, onPress }: { user: User; onPress: () => void }) {
  const { t } = useTranslation("manage");

  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
      title={user.name}
      subtitle={user.email}
      trailing={
        user.role !== "attendee" && (
          <Badge label={t(`roles.${user.role}`)} tone={user.role === "staff" ? "accent" : "info"} />
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
