import type { AttendeeProfile } from "@rueda/shared/schemas/attendees";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";

import { useRemoveConnectionMutation } from "../../api/attendeesApi";
import { BlockUserSheet } from "../../components/attendees/BlockUserSheet";
import { ActionSheet } from "../../components/sheets/ActionSheet";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { IconButton } from "../../components/ui/IconButton";
import { useSheet } from "../../hooks/sheets/useSheet";

interface AttendeeMenuProps {
  attendee: AttendeeProfile;
  /** Called after a removal or a block, either of which can make the profile unavailable. */
  onDisconnected: () => void;
}

export function AttendeeMenu({ attendee, onDisconnected }: AttendeeMenuProps) {
  const { t } = useTranslation("people");
  const menuSheet = useSheet();
  const removeSheet = useSheet();
  const blockSheet = useSheet();
  const [removeConnection] = useRemoveConnectionMutation();
  const { name, connection } = attendee;

  return (
    <>
      <IconButton icon={Ellipsis} label={t("profile.options")} onPress={menuSheet.openSheet} />
      <ActionSheet
        title={name}
        actions={[
          connection?.state === "accepted" && {
            label: t("remove.action"),
            icon: UserMinus,
            onPress: removeSheet.openSheet
          },
          { label: t("block.action"), icon: Ban, isDestructive: true, onPress: blockSheet.openSheet }
        ]}
        {...menuSheet.sheetProps}
      />
      {connection && (
        <ConfirmSheet
          title={t("remove.title", { name })}
          message={t("remove.message")}
          confirmLabel={t("remove.confirm")}
          isDestructive
          onConfirm={() =>
            removeConnection({ connectionId: connection.id, expectedState: "accepted" })
              .unwrap()
              .then(onDisconnected)
          }
          {...removeSheet.sheetProps}
        />
      )}
      <BlockUserSheet user={attendee} onBlocked={onDisconnected} {...blockSheet.sheetProps} />
    </>
  );
}
