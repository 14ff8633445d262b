import {
  roomTypes,
  type EventDetail,
  type RoomOption,
  type RoomOptionRequest
} from "@rueda/shared/schemas/events";
import { useState } from "react";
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
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { roomOptionFormSchema } from "./inventoryFormSchemas";

interface RoomOptionSheetProps {
  event: EventDetail;
  /** Undefined adds an option. */
  roomOption: RoomOption | undefined;
  onClose: () => void;
}

export function RoomOptionSheet({ event, roomOption, onClose }: RoomOptionSheetProps) {
  const { t } = useTranslation(["manage", "events"]);
  const { formatAmountInput, formatNumber, formatPrice } = useFormatters();
  const [createRoomOption] = useCreateRoomOptionMutation();
  const requestId = useRequestId();
  const [updateRoomOption] = useUpdateRoomOptionMutation();
  const [deleteRoomOption] = useDeleteRoomOptionMutation();

  // Fixed at mount: after a lost response, `event` gains the new option and the retry must keep its type.
  const [firstUnusedType] = useState(() =>
    roomTypes.find((type) => event.roomOptions.every((option) => option.type !== type))
  );
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    roomOptionFormSchema,
    {
      type: roomOption?.type ?? firstUnusedType,
      priceCents: roomOption ? formatAmountInput(roomOption.priceCents) : "",
      capacity: roomOption?.capacity
    },
    roomOption && {
      version: roomOption.version,
      displayValues: {
        [t("roomOptions.type")]: t(`events:roomTypes.${roomOption.type}`),
        [t("roomOptions.price")]: formatPrice(roomOption.priceCents),
        [t("roomOptions.capacity")]: formatNumber(roomOption.capacity)
      }
    }
  );
  const { control } = form;
  const hasSales = roomOption !== undefined && roomOption.booked > 0;
  const deletion = roomOption && {
    label: t("editor.deleteItem"),
    title: t("editor.deleteTitle"),
    message: t("editor.deleteMessage"),
    onDelete: () => deleteRoomOption(roomOption.id).unwrap()
  };

  function saveRoomOption(values: RoomOptionRequest) {
    return roomOption
      ? saveChanges(values, (changes) => updateRoomOption({ ...changes, id: roomOption.id }).unwrap())
      : createRoomOption({ ...values, id: requestId, eventId: event.id }).unwrap();
  }

  return (
    <FormSheet
      form={form}
      title={roomOption ? t(`events:roomTypes.${roomOption.type}`) : t("roomOptions.new")}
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
      <MoneyField
        control={control}
        name="priceCents"
        label={t("roomOptions.price")}
        hint={hasSales ? t("editor.priceHint") : undefined}
      />
      <IntegerField
        control={control}
        name="capacity"
        label={t("roomOptions.capacity")}
        hint={t("roomOptions.capacityHint")}
      />
    </FormSheet>
  );
}
