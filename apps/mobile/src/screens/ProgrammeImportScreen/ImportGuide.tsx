import { XLSX_MIME_TYPE } from "@rueda/shared/mimeTypes";
import Clock from "lucide-react-native/icons/clock";
import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { useDownloadProgrammeTemplateMutation } from "../../api/programmeApi";
import { Button } from "../../components/Button";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useToast } from "../../components/toast/useToast";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

const topics = [
  { name: "columns", icon: FileSpreadsheet },
  { name: "times", icon: Clock },
  { name: "updates", icon: RefreshCw }
] as const;

export function ImportGuide({ eventId }: { eventId: string }) {
  const { t } = useTranslation("programme");
  const { showError } = useToast();
  const { fileSharing } = useDeviceServices();
  const [downloadTemplate] = useDownloadProgrammeTemplateMutation();

  async function shareTemplate() {
    const content = new Uint8Array(await downloadTemplate(eventId).unwrap());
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
