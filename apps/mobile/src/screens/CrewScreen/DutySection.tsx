import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { CrewDuty } from "@rueda/shared/schemas/events";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddCrewMemberMutation, useRemoveCrewMemberMutation } from "../../api/crewApi";
import { UserPickerSheet } from "../../components/accounts/UserPickerSheet";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Avatar } from "../../components/ui/Avatar";
import { IconButton } from "../../components/ui/IconButton";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";

interface DutySectionProps {
  eventId: string;
  duty: CrewDuty;
  users: PublicProfile[];
}

export function DutySection({ eventId, duty, users }: DutySectionProps) {
  const { t } = useTranslation(["entry", "common"]);
  const { showToast, showError } = useToast();
  const picker = useSheet();
  const [userToRemove, setUserToRemove] = useState<PublicProfile>();
  const [addCrewMember, { isLoading: isAdding }] = useAddCrewMemberMutation();
  const [removeCrewMember] = useRemoveCrewMemberMutation();

  async function addUser({ id, name }: PublicProfile) {
    picker.closeSheet();
    const { error } = await addCrewMember({ eventId, duty, userId: id });
    if (error) showError(error);
    else showToast(t("crew.added", { name }));
  }

  return (
    <Section title={t(`crew.${duty}.title`)} description={t(`crew.${duty}.description`)}>
      <ListGroup>
        {users.map((user) => (
          <ListRow
            key={user.id}
            title={user.name}
            subtitle={user.city}
            leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
            trailing={
              <IconButton
                icon={X}
                color="textMuted"
                label={t("crew.remove", { name: user.name })}
                onPress={() => setUserToRemove(user)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title={t(`crew.${duty}.add`)}
          hasChevron={false}
          isDisabled={isAdding}
          onPress={picker.openSheet}
        />
      </ListGroup>
      {picker.sheetProps.isVisible && (
        <UserPickerSheet title={t(`crew.${duty}.add`)} onSelect={addUser} onClose={picker.closeSheet} />
      )}
      {userToRemove && (
        <ConfirmSheet
          isVisible
          title={t("crew.removeTitle", { name: userToRemove.name })}
          message={t(`crew.${duty}.removeMessage`)}
          confirmLabel={t("common:actions.remove")}
          isDestructive
          onConfirm={() => removeCrewMember({ eventId, duty, userId: userToRemove.id }).unwrap()}
          onClose={() => setUserToRemove(undefined)}
        />
      )}
    </Section>
  );
}
