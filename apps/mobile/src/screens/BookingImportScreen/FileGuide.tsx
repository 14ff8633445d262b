import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";

export function FileGuide() {
  const { t } = useTranslation("bookingImport");

  return (
    <Section title={t("guide.title")}>
      <ListGroup>
        <ListRow icon={FileSpreadsheet} title={t("guide.rows")} subtitle={t("guide.rowsText")} />
        <ListRow icon={Wallet} title={t("guide.money")} subtitle={t("guide.moneyText")} />
        <ListRow icon={RefreshCw} title={t("guide.again")} subtitle={t("guide.againText")} />
      </ListGroup>
    </Section>
  );
}
