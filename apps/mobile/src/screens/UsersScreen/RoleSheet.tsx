import { roles, type User } from "@rueda/shared/schemas/accounts";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSetRoleMutation } from "../../api/usersApi";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Banner } from "../../components/ui/Banner";
import { OptionCard } from "../../components/ui/OptionCard";
import { Stack } from "../../components/ui/Stack";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useToast } from "../../hooks/useToast";

export function RoleSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useTranslation(["manage", "common"]);
  const { showToast } = useToast();
  const currentUser = useCurrentUser();
  const [selectedRole, setSelectedRole] = useState(user.role);
  const [setRole] = useSetRoleMutation();
  const isSelfDemotion = user.id === currentUser.id && selectedRole !== "staff";

  async function saveRole() {
    await setRole({ userId: user.id, role: selectedRole, expectedRole: user.role }).unwrap();
    showToast(t("common:saved"));
    if (isSelfDemotion) router.dismissTo("/");
  }

  return (
    <ConfirmSheet
      isVisible
      title={user.name}
      message={`${user.email} · ${t(`roles.${user.role}`)}`}
      confirmLabel={t("users.saveRole")}
      isDestructive={isSelfDemotion}
      onConfirm={saveRole}
      onClose={onClose}
    >
      <Stack gap="sm" role="radiogroup">
        {roles.map((role) => (
          <OptionCard
            key={role}
            label={t(`roles.${role}`)}
            description={t(`roleHints.${role}`)}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </Stack>
      {isSelfDemotion && <Banner tone="accent" message={t("users.selfDemotion")} />}
    </ConfirmSheet>
  );
}
