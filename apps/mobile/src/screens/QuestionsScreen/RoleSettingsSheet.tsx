import { eventFieldsSchema, type Event } from "@rueda/shared/schemas/events";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useUpdateEventMutation } from "../../api/eventEditorApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { SwitchField } from "../../components/forms/SwitchField";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";

/** A hidden `maxRoleImbalance` is neither validated nor saved. */
const roleSettingsSchema = z.discriminatedUnion("asksDanceRole", [
  z.object({ asksDanceRole: z.literal(false) }),
  eventFieldsSchema.pick({ maxRoleImbalance: true }).extend({ asksDanceRole: z.literal(true) })
]);

interface RoleSettingsSheetProps {
  event: Event;
  /** The stored settings, shown after a conflict. */
  summary: string;
  onClose: () => void;
}

export function RoleSettingsSheet({ event, summary, onClose }: RoleSettingsSheetProps) {
  const { t } = useTranslation("questions");
  const [updateEvent] = useUpdateEventMutation();
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    roleSettingsSchema,
    { asksDanceRole: event.asksDanceRole, maxRoleImbalance: event.maxRoleImbalance },
    { version: event.version, displayValues: { [t("roles.title")]: summary } }
  );
  const { control } = form;
  const asksDanceRole = useWatch({ control, name: "asksDanceRole" });

  return (
    <FormSheet
      form={form}
      title={t("roles.title")}
      concurrentChanges={concurrentChanges}
      onSubmit={(values) =>
        saveChanges(values, (changes) => updateEvent({ ...changes, eventId: event.id }).unwrap())
      }
      onClose={onClose}
    >
      <SwitchField control={control} name="asksDanceRole" label={t("roles.ask")} hint={t("roles.askHint")} />
      {asksDanceRole && (
        <IntegerField
          control={control}
          name="maxRoleImbalance"
          label={t("roles.maxImbalance")}
          hint={t("roles.maxImbalanceHint")}
          isOptional
        />
      )}
    </FormSheet>
  );
}
