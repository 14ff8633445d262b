import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { MAX_COMPANION_COUNT } from "@rueda/shared/schemas/bookings";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createChoices, getRemainingOffer } from "../../components/bookingForm/personalChoices";
import { Button } from "../../components/ui/Button";
import { ListGroup } from "../../components/ui/ListGroup";
import { Section } from "../../components/ui/Section";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { listChoices, listOtherChoices, type Companion } from "./bookingFormSchema";
import { CompanionRow } from "./CompanionRow";
import { CompanionSheet } from "./CompanionSheet";
import type { StepProps } from "./StepProps";

/** Only a button until the first companion is added. */
export function CompanionSection({ event, control, values }: StepProps) {
  const { t } = useTranslation("booking");
  const { generateUuid } = useDeviceServices();
  const { field } = useController({ control, name: "companions" });
  const [editedCompanion, setEditedCompanion] = useState<Companion>();
  const { companions } = values;

  const availableOptions = getRemainingOffer(event, listChoices(values)).roomOptions.filter(
    (option) => getRemainingCapacity(option) > 0
  );

  function openNewCompanion() {
    const sameOption = availableOptions.find(({ id }) => id === values.choices.roomOptionId);
    setEditedCompanion({ name: "", choices: createChoices(generateUuid(), sameOption?.id) });
  }

  function saveCompanion(saved: Companion) {
    const isSamePerson = ({ choices }: Companion) => choices.id === saved.choices.id;
    field.onChange(
      companions.some(isSamePerson)
        ? companions.map((companion) => (isSamePerson(companion) ? saved : companion))
        : [...companions, saved]
    );
  }

  const addButton = companions.length < MAX_COMPANION_COUNT && availableOptions.length > 0 && (
    <Button label={t("companions.add")} icon={UserPlus} variant="secondary" onPress={openNewCompanion} />
  );

  return (
    <>
      {companions.length === 0 ? (
        addButton
      ) : (
        <Section title={t("companions.title")} description={t("companions.hint")}>
          <ListGroup>
            {companions.map((companion) => (
              <CompanionRow
                key={companion.choices.id}
                offer={getRemainingOffer(event, listOtherChoices(values, companion.choices))}
                companion={companion}
                onEdit={() => setEditedCompanion(companion)}
                onRemove={() => field.onChange(companions.filter((other) => other !== companion))}
              />
            ))}
          </ListGroup>
          {addButton}
        </Section>
      )}
      {editedCompanion && (
        <CompanionSheet
          event={event}
          companion={editedCompanion}
          otherChoices={listOtherChoices(values, editedCompanion.choices)}
          onSave={saveCompanion}
          onClose={() => setEditedCompanion(undefined)}
        />
      )}
    </>
  );
}
