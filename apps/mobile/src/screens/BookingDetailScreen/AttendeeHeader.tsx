import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";

import { useGetUserQuery } from "../../api/usersApi";
import { Avatar } from "../../components/ui/Avatar";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { IconButton } from "../../components/ui/IconButton";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import { languageNames } from "../../i18n/languageNames";

export function AttendeeHeader({ booking }: { booking: Booking }) {
  const { t } = useTranslation(["manage", "booking"]);
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const isDeleted = booking.attendeeName === "";
  const {
    currentData: user,
    error,
    refetch
  } = useGetUserQuery(booking.userId, { skip: isDeleted || !booking.isAttendeeRegistered });

  if (isDeleted)
    return (
      <Text variant="heading" color="textMuted">
        {t("deletedAccount")}
      </Text>
    );

  // A deleted account keeps its name and phone number until its bookings are settled.
  const hasAccount = booking.isAttendeeRegistered && user?.email !== "";

  return (
    <>
      <Row>
        <Avatar name={booking.attendeeName} photoUrl={user?.photoUrl} size={56} />
        <Stack gap="none" flex>
          <Text variant="heading">{booking.attendeeName}</Text>
          {!booking.isAttendeeRegistered && (
            <Text variant="caption" color="textMuted">
              {t("booking:detail.unregistered")}
            </Text>
          )}
          {user && (
            <Text variant="caption" color="textMuted">
              {compact([hasAccount ? user.city : t("deletedAccount"), languageNames[user.language]]).join(
                " · "
              )}
            </Text>
          )}
        </Stack>
        {hasAccount && (
          <IconButton
            icon={MessagesSquare}
            variant="outlined"
            label={t("bookingDetail.openChat")}
            onPress={() => router.push(`/manage/events/${booking.eventId}/chats/${booking.userId}`)}
          />
        )}
      </Row>
      {user ? (
        <ListGroup>
          <ListRow
            icon={Phone}
            tone="neutral"
            title={formatPhoneNumber(user.phone)}
            hasChevron={false}
            onPress={() => links.openUrl(`tel:${user.phone}`).catch(showError)}
          />
          {hasAccount && (
            <ListRow
              icon={Mail}
              tone="neutral"
              title={user.email}
              hasChevron={false}
              onPress={() => links.openUrl(`mailto:${user.email}`).catch(showError)}
            />
          )}
        </ListGroup>
      ) : (
        <ErrorBanner error={error} onRetry={refetch} />
      )}
    </>
  );
}
