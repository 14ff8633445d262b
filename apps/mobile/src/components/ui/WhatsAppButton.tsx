import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import { Button } from "./Button";

/** A wa.me link opens the WhatsApp app when it is installed, and the web chat otherwise. */
export function WhatsAppButton({ phoneNumber, label }: { phoneNumber: string; label?: string }) {
  const { t } = useTranslation("events");
  const { links } = useDeviceServices();
  const { showError } = useToast();

  const openChat = () => links.openUrl(`https://wa.me/${phoneNumber.replace(/\D/g, "")}`).catch(showError);

  return (
    <Button
      label={label ?? t("contactOnWhatsApp")}
      icon={MessageCircle}
      variant="secondary"
      onPress={openChat}
    />
  );
}
