import { roomTypes, type EventDetail, type RoomOption } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useCreateRoomOptionMutation,
  useDeleteRoomOptionMutation,
  useUpdateRoomOptionMutation
} from "../../api/eventEditorApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { SelectField } from "../../components/forms/SelectField";
import { TextField } from "../../components/forms/TextField";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useRequestId } from "../../hooks/useRequestId";
import type { RoomOptionFormValues } from "./inventoryFormSchemas";
import { RoomOptionAdvancedFields } from "./RoomOptionAdvancedFields";
import { useRoomOptionForm } from "./useRoomOptionForm";

interface RoomOptionSheetProps {
  event: EventDetail;
  /** Undefined adds an option. */
  roomOption: RoomOption | undefined;
  onClose: () => void;
}

export function RoomOptionSheet({ event, roomOption, onClose }: RoomOptionSheetProps) {
  const { t } = useTranslation(["manage", "events"]);
  const formatOptionName = useOptionFormatter();
  const [createRoomOption] = useCreateRoomOptionMutation();
  const requestId = useRequestId();
  const [updateRoomOption] = useUpdateRoomOptionMutation();
  const [deleteRoomOption] = useDeleteRoomOptionMutation();
  const { form, saveChanges, sendWithVersion, concurrentChanges } = useRoomOptionForm(event, roomOption);

  const { control } = form;
  const hasPriceSteps = useWatch({ control, name: "priceSteps" }).length > 0;
  const hasSales = roomOption !== undefined && roomOption.booked > 0;
  const deletion = roomOption && {
    label: t("editor.deleteItem"),
    title: t("editor.deleteTitle"),
    message: t("editor.deleteMessage"),
    onDelete: () =>
      sendWithVersion((precondition) => deleteRoomOption({ ...precondition, id: roomOption.id }).unwrap())
  };

  function saveRoomOption(values: RoomOptionFormValues) {
    return roomOption
      ? saveChanges(values, (changes) => updateRoomOption({ ...changes, id: roomOption.id }).unwrap())
      : createRoomOption({ ...values, id: requestId, eventId: event.id }).unwrap();
  }

  return (
    <FormSheet
      form={form}
      title={roomOption ? formatOptionName(roomOption) : t("roomOptions.new")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveRoomOption}
      deletion={hasSales ? undefined : deletion}
      onClose={onClose}
    >
      {!hasSales && (
        <SelectField
          control={control}
          name="type"
          label={t("roomOptions.type")}
          options={roomTypes.map((value) => ({ value, label: t(`events:roomTypes.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t("events:optionForm.name")}
        hint={t("events:optionForm.nameHint")}
        isOptional
      />
      <MoneyField
        control={control}
        name="priceCents"
        label={t("roomOptions.price")}
        hint={compact([
          hasPriceSteps && t("events:priceSteps.baseHint"),
          hasSales && t("editor.priceHint")
        ]).join(" ")}
      />
      <IntegerField
        control={control}
        name="capacity"
        label={t("roomOptions.capacity")}
        hint={t("roomOptions.capacityHint")}
      />
      <RoomOptionAdvancedFields control={control} roomOption={roomOption} />
    </FormSheet>
  );
}
