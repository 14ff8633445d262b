import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import ReceiptEuro from "lucide-react-native/icons/receipt-euro";
import Trash from "lucide-react-native/icons/trash";
import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetProfileQuery } from "../../api/accountsApi";
import { LegalLinks } from "../../components/accounts/LegalLinks";
import { SignOutSheet } from "../../components/accounts/SignOutSheet";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Row } from "../../components/ui/Row";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { DataExportRow } from "./DataExportRow";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { DetailsSheet } from "./DetailsSheet";
import { EmailSheet } from "./EmailSheet";
import { OrganiserContact } from "./OrganiserContact";
import { PasswordSheet } from "./PasswordSheet";
import { Preferences } from "./Preferences";
import { ProfilePhoto } from "./ProfilePhoto";

export function ProfileScreen() {
  const { t } = useTranslation(["profile", "common", "payments"]);
  const user = useCurrentUser();
  const { refetch } = useGetProfileQuery();
  const [activeSheet, setActiveSheet] = useState<"details" | "email" | "password" | "signOut" | "deletion">();
  const closeSheet = () => setActiveSheet(undefined);

  return (
    <Screen variant="tab" title={t("common:tabs.profile")} onRefresh={refetch}>
      <Row gap="lg">
        <ProfilePhoto />
        <Stack gap="none" flex>
          <Text variant="heading">{user.name}</Text>
          <Text color="textMuted">{user.email}</Text>
        </Stack>
      </Row>
      <ListGroup>
        <ListRow
          icon={UserRoundPen}
          title={t("details.title")}
          subtitle={compact([formatPhoneNumber(user.phone), user.city]).join(" · ")}
          onPress={() => setActiveSheet("details")}
        />
        <ListRow icon={Mail} title={t("email.title")} onPress={() => setActiveSheet("email")} />
        <ListRow icon={KeyRound} title={t("password.title")} onPress={() => setActiveSheet("password")} />
      </ListGroup>
      <Preferences />
      <Section title={t("help")}>
        <OrganiserContact />
        <LegalLinks />
      </Section>
      <ListGroup>
        <ListRow
          icon={ReceiptEuro}
          title={t("payments:receipts.mine")}
          onPress={() => router.push("/receipts")}
        />
        <DataExportRow />
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t("signOut")}
          hasChevron={false}
          onPress={() => setActiveSheet("signOut")}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t("deletion.open")}
          hasChevron={false}
          onPress={() => setActiveSheet("deletion")}
        />
      </ListGroup>
      {activeSheet === "details" && <DetailsSheet onClose={closeSheet} />}
      {activeSheet === "email" && <EmailSheet onClose={closeSheet} />}
      {activeSheet === "password" && <PasswordSheet onClose={closeSheet} />}
      {activeSheet === "deletion" && <DeleteAccountSheet onClose={closeSheet} />}
      <SignOutSheet isVisible={activeSheet === "signOut"} onClose={closeSheet} />
    </Screen>
  );
}
