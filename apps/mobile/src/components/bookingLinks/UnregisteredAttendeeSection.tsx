import { formatPhoneNumber } from "@rueda/shared/rules/phoneNumber";
import type { UnregisteredAttendee } from "@rueda/shared/schemas/bookingLinks";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { compact } from "es-toolkit";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { useGetUnregisteredAttendeeQuery } from "../../api/bookingLinksApi";
import { useSheet } from "../../hooks/sheets/useSheet";
import { ErrorBanner } from "../ui/ErrorBanner";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { AccessLinkActions } from "./AccessLinkActions";
import { AttendeeDetailsSheet } from "./AttendeeDetailsSheet";

function formatContactDetails({ phone, email }: UnregisteredAttendee): string {
  return compact([phone && formatPhoneNumber(phone), email]).join("\n");
}

/** The contact details and the access link, for the booker and staff. Empty once the attendee has an account. */
export function UnregisteredAttendeeSection({ booking }: { booking: Booking }) {
  const { t } = useTranslation("guests");
  const { currentData: attendee, error } = useGetUnregisteredAttendeeQuery(booking.id, {
    skip: booking.isAttendeeRegistered
  });
  const { openSheet, closeSheet, sheetProps } = useSheet();
  if (booking.isAttendeeRegistered) return null;

  return (
    <Section title={t("link.title")} description={t("link.description", { name: booking.attendeeName })}>
      {attendee ? (
        <>
          <ListGroup>
            <ListRow
              icon={UserRound}
              title={t("details.title")}
              subtitle={formatContactDetails(attendee) || t("details.noContact")}
              onPress={openSheet}
            />
          </ListGroup>
          <AccessLinkActions booking={booking} attendee={attendee} />
          {sheetProps.isVisible && (
            <AttendeeDetailsSheet bookingId={booking.id} attendee={attendee} onClose={closeSheet} />
          )}
        </>
      ) : (
        <ErrorBanner error={error} />
      )}
    </Section>
  );
}
