import type { Booking } from "@rueda/shared/schemas/bookings";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useChooseCollaboratorMutation } from "../../api/bookingChangesApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { OptionCard } from "../../components/ui/OptionCard";
import { QueryView } from "../../components/ui/query/QueryView";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useSheetError } from "../../hooks/sheets/useSheetError";

export function CollaboratorSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation(["booking", "common"]);
  const eventQuery = useGetEventQuery(booking.eventId);
  const [chooseCollaborator, { isLoading }] = useChooseCollaboratorMutation();
  const { error, reportError, clearError } = useSheetError();
  const [selectedId, setSelectedId] = useState(booking.collaboratorId);

  function closeSheet() {
    clearError();
    onClose();
  }

  async function saveChoice(collaboratorId: string) {
    clearError();
    const result = await chooseCollaborator({ bookingId: booking.id, collaboratorId });
    if (result.error) reportError(result.error);
    else onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t("common:actions.save")}
        isDisabled={selectedId === null}
        onPress={() => selectedId && saveChoice(selectedId)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t("collaborator.title")}
      isDismissible={!isLoading}
      footer={footer}
      onClose={closeSheet}
    >
      <QueryView query={eventQuery}>
        {({ collaborators }) => (
          <Stack gap="sm" role="radiogroup">
            {collaborators.map(({ id, name, city }) => (
              <OptionCard
                key={id}
                label={name}
                description={city ?? undefined}
                isSelected={id === selectedId}
                onPress={() => setSelectedId(id)}
              />
            ))}
            {collaborators.length === 0 && <Text color="textMuted">{t("collaborator.empty")}</Text>}
          </Stack>
        )}
      </QueryView>
    </BottomSheet>
  );
}
