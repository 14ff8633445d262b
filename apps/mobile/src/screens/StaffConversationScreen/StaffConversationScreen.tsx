import { getAdminChannel } from "@rueda/shared/rules/chatChannels";
import { useRouter } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useGetAdminChatQuery } from "../../api/chatApi";
import { BookingStatusBadge } from "../../components/bookings/BookingStatusBadge";
import { AutoTranslationButton } from "../../components/chat/AutoTranslationButton";
import { Conversation } from "../../components/chat/Conversation";
import { Icon } from "../../components/ui/Icon";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

export function StaffConversationScreen({ eventId, attendeeId }: { eventId: string; attendeeId: string }) {
  const { t } = useTranslation("chat");
  const router = useRouter();
  const styles = useStyles();
  const { currentData: adminChat } = useGetAdminChatQuery({ eventId, attendeeId });
  const { attendee, booking } = adminChat ?? {};
  const channel = getAdminChannel(eventId, attendeeId);

  return (
    <Screen
      title={attendee?.name ?? t("title")}
      subtitle={attendee?.city ?? undefined}
      actions={<AutoTranslationButton channel={channel} />}
      isScrollable={false}
    >
      {booking && (
        <View style={styles.booking}>
          <ListRow
            leading={<Icon icon={Ticket} color="accentText" />}
            title={t("inbox.booking")}
            trailing={<BookingStatusBadge status={booking.status} />}
            onPress={() => router.push(`/manage/bookings/${booking.id}`)}
          />
        </View>
      )}
      <Conversation key={channel} channel={channel} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  booking: {
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  }
}));
