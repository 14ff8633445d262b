import type { Booking } from "@rueda/shared/schemas/bookings";
import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { ListRow } from "../../components/ui/ListRow";
import { Stack } from "../../components/ui/Stack";
import { WhatsAppButton } from "../../components/ui/WhatsAppButton";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { CollaboratorSheet } from "./CollaboratorSheet";

/** Who takes the booking's cash, how to reach them and how to choose someone else. */
export function CollaboratorContact({ booking }: { booking: Booking }) {
  const { t } = useTranslation("booking");
  const { isOffline } = useNetworkStatus();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const contact = booking.collaboratorContact;

  return (
    <Stack gap="xs">
      <ListRow
        icon={Banknote}
        tone="neutral"
        title={contact ? t("detail.cashTo", { name: contact.name }) : t("collaborator.missing")}
        subtitle={contact?.city}
      />
      {contact?.phone ? (
        <WhatsAppButton
          phoneNumber={contact.phone}
          label={t("collaborator.whatsApp", { name: contact.name })}
        />
      ) : null}
      <Button
        label={t(contact ? "collaborator.chooseAnother" : "collaborator.choose")}
        variant="ghost"
        isCompact
        isDisabled={isOffline}
        onPress={openSheet}
      />
      {sheetProps.isVisible && <CollaboratorSheet booking={booking} onClose={closeSheet} />}
    </Stack>
  );
}
