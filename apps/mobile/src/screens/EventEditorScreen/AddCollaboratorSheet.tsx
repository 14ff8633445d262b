import type { User } from "@rueda/shared/schemas/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddCollaboratorMutation } from "../../api/eventEditorApi";
import { useSetRoleMutation } from "../../api/usersApi";
import { UserPickerSheet } from "../../components/accounts/UserPickerSheet";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Banner } from "../../components/ui/Banner";

/** Two steps: choose an account, then confirm. An attendee is granted the collaborator role first. */
export function AddCollaboratorSheet({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation(["manage", "common"]);
  const [selectedUser, setSelectedUser] = useState<User>();
  const [setRole] = useSetRoleMutation();
  const [addCollaborator] = useAddCollaboratorMutation();

  async function assignUser({ id: userId, role }: User) {
    if (role === "attendee") await setRole({ userId, role: "collaborator", expectedRole: role }).unwrap();
    await addCollaborator({ eventId, userId }).unwrap();
  }

  if (!selectedUser) {
    return (
      <UserPickerSheet
        title={t("collaborators.add")}
        suggestedRole="collaborator"
        onSelect={setSelectedUser}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmSheet
      isVisible
      title={t("collaborators.addTitle", { name: selectedUser.name })}
      message={t("collaborators.addMessage")}
      confirmLabel={t("common:actions.add")}
      onConfirm={() => assignUser(selectedUser)}
      onClose={onClose}
    >
      {selectedUser.role === "attendee" && <Banner message={t("collaborators.grantsRole")} />}
    </ConfirmSheet>
  );
}
