import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { useLazyGetConfigQuery } from "../../api/configApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import { Icon } from "../ui/Icon";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

const documents = [
  { urlKey: "termsUrl", titleKey: "legal.terms", icon: FileText },
  { urlKey: "privacyUrl", titleKey: "legal.privacy", icon: ShieldCheck }
] as const;

/** Rows that open the operator's terms and privacy notice. */
export function LegalLinks() {
  const { t } = useTranslation("auth");
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const [getConfig] = useLazyGetConfigQuery();

  async function openDocument(urlKey: "termsUrl" | "privacyUrl") {
    const preferCachedValue = true;
    const config = await getConfig(undefined, preferCachedValue).unwrap();
    await links.openUrl(config[urlKey]);
  }

  return (
    <ListGroup>
      {documents.map(({ urlKey, titleKey, icon }) => (
        <ListRow
          key={urlKey}
          icon={icon}
          tone="neutral"
          title={t(titleKey)}
          trailing={<Icon icon={ExternalLink} color="textMuted" size={18} />}
          hasChevron={false}
          onPress={() => void openDocument(urlKey).catch(showError)}
        />
      ))}
    </ListGroup>
  );
}
