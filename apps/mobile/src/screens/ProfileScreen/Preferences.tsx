import type { UpdateProfileRequest } from "@rueda/shared/schemas/accounts";
import { useRouter } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Languages from "lucide-react-native/icons/languages";
import PartyPopper from "lucide-react-native/icons/party-popper";
import ScanFace from "lucide-react-native/icons/scan-face";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/accountsApi";
import { AppLanguageSheet } from "../../components/accounts/AppLanguageSheet";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useBiometricSetting } from "../../hooks/accounts/useBiometricSetting";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";
import { languageNames } from "../../i18n/languageNames";
import { NotificationsRow } from "./NotificationsRow";

export function Preferences() {
  const { t } = useTranslation(["profile", "people", "messages"]);
  const router = useRouter();
  const user = useCurrentUser();
  const { showError } = useToast();
  const languageSheet = useSheet();
  const biometrics = useBiometricSetting();
  const [updateProfile, { isLoading, originalArgs }] = useUpdateProfileMutation();
  const pendingChanges = isLoading ? originalArgs : undefined;

  const saveChanges = (changes: UpdateProfileRequest) =>
    void updateProfile(changes).unwrap().catch(showError);

  return (
    <Section title={t("preferences")}>
      <ListGroup>
        <SwitchRow
          icon={Users}
          title={t("listed.title")}
          subtitle={t("listed.description")}
          value={pendingChanges?.listed ?? user.listed}
          onChange={(listed) => saveChanges({ listed })}
        />
        <SwitchRow
          icon={ScanFace}
          title={t("biometrics.title")}
          subtitle={biometrics.isAvailable ? t("biometrics.description") : t("biometrics.unavailable")}
          value={biometrics.isEnabled}
          isDisabled={!biometrics.isAvailable && !biometrics.isEnabled}
          onChange={(isEnabled) => void biometrics.setBiometricEnabled(isEnabled).catch(showError)}
        />
        <NotificationsRow />
        <SwitchRow
          icon={PartyPopper}
          title={t("messages:newEvents.title")}
          subtitle={t("messages:newEvents.description")}
          value={pendingChanges?.isSubscribedToNewEvents ?? user.isSubscribedToNewEvents}
          onChange={(isSubscribedToNewEvents) => saveChanges({ isSubscribedToNewEvents })}
        />
        <ListRow
          icon={Languages}
          title={t("language")}
          value={languageNames[user.language]}
          onPress={languageSheet.openSheet}
        />
        <ListRow
          icon={Ban}
          title={t("people:blocked.title")}
          onPress={() => router.navigate("/blocked-users")}
        />
      </ListGroup>
      <AppLanguageSheet
        value={user.language}
        onChange={(language) => saveChanges({ language })}
        {...languageSheet.sheetProps}
      />
    </Section>
  );
}
