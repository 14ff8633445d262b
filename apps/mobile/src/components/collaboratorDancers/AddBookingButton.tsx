import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";

export function AddBookingButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation("dancers");

  return (
    <IconButton
      icon={UserPlus}
      variant="outlined"
      label={t("addBooking")}
      onPress={() => router.push(`/manage/events/${eventId}/add-booking`)}
    />
  );
}
