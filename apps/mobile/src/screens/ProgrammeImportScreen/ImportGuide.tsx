import { XLSX_MIME_TYPE } from "@rueda/shared/mimeTypes";
import Clock from "lucide-react-native/icons/clock";
import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { downloadFile } from "../../api/client/downloadFile";
import { Button } from "../../components/ui/Button";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useToast } from "../../hooks/useToast";

const topics = [
  { name: "columns", icon: FileSpreadsheet },
  { name: "times", icon: Clock },
  { name: "updates", icon: RefreshCw }
] as const;

export function ImportGuide({ eventId }: { eventId: string }) {
  const { t } = useTranslation("programme");
  const { showError } = useToast();
  const { fileSharing } = useDeviceServices();
  const dispatch = useAppDispatch();

  async function shareTemplate() {
    const content = await dispatch(downloadFile(`/events/${eventId}/programme/template.xlsx`));
    await fileSharing.shareFile({ fileName: `${t("title")}.xlsx`, mimeType: XLSX_MIME_TYPE, content });
  }

  return (
    <Section title={t("guide.title")}>
      <ListGroup>
        {topics.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`guide.${name}.title`)}
            subtitle={t(`guide.${name}.text`)}
          />
        ))}
      </ListGroup>
      <Button
        label={t("guide.template")}
        icon={Download}
        variant="secondary"
        onPress={() => shareTemplate().catch(showError)}
      />
    </Section>
  );
}
