import type { UnregisteredAttendee } from "@rueda/shared/schemas/bookingLinks";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useCreateAccessLinkMutation } from "../../api/bookingLinksApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

/** Returns a function that creates a link and opens WhatsApp with a message in the attendee's language. */
export function useShareAccessLink(booking: Booking, { name, phone, language }: UnregisteredAttendee) {
  const { t } = useTranslation("guests");
  const { links } = useDeviceServices();
  const [createAccessLink] = useCreateAccessLinkMutation();

  return async function shareAccessLink() {
    const link = await createAccessLink(booking.id).unwrap();
    const message = t("link.message", { ...link, name, eventName: booking.event.name, lng: language });
    // Without a number, WhatsApp asks for the contact.
    const digits = phone?.replace(/\D/g, "") ?? "";
    await links.openUrl(`https://wa.me/${digits}?text=${encodeURIComponent(message)}`);
  };
}
