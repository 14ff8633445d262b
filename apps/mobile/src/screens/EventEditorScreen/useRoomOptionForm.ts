import {
  MIN_BEDS_PER_ROOM,
  roomTypes,
  type EventDetail,
  type RoomOption
} from "@rueda/shared/schemas/events";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useVersionedForm, type DisplayValues } from "../../hooks/forms/useVersionedForm";
import { useFormatters } from "../../i18n/useFormatters";
import { roomOptionFormSchema } from "./inventoryFormSchemas";

export function useRoomOptionForm(event: EventDetail, roomOption: RoomOption | undefined) {
  const { t } = useTranslation(["events", "manage"]);
  const { formatAmountInput, formatDate, formatNumber, formatPrice } = useFormatters();

  // Fixed at mount: after a lost response, `event` gains the new option and the retry must keep its type.
  const [firstUnusedType] = useState(() =>
    roomTypes.find((type) => event.roomOptions.every((option) => option.type !== type))
  );

  function buildDisplayValues(option: RoomOption): DisplayValues {
    const stepTexts = option.priceSteps.map(
      (step) => `${formatPrice(step.priceCents)} (${formatDate(step.startDate)})`
    );
    return {
      [t("manage:roomOptions.type")]: t(`roomTypes.${option.type}`),
      [t("optionForm.name")]: option.name ?? t("none"),
      [t("manage:roomOptions.price")]: formatPrice(option.basePriceCents),
      [t("manage:roomOptions.capacity")]: formatNumber(option.capacity),
      [t("optionForm.description")]: option.description ?? t("none"),
      [t("priceSteps.label")]: stepTexts.join(", ") || t("none"),
      [t("optionForm.bedsPerRoom")]: formatNumber(option.bedsPerRoom),
      [t("optionForm.saleStatus")]: t(`saleStatuses.${option.saleStatus}`)
    };
  }

  return useVersionedForm(
    roomOptionFormSchema,
    {
      type: roomOption?.type ?? firstUnusedType,
      name: roomOption?.name ?? "",
      priceCents: roomOption ? formatAmountInput(roomOption.basePriceCents) : "",
      capacity: roomOption?.capacity,
      description: roomOption?.description ?? "",
      priceSteps: (roomOption?.priceSteps ?? []).map((step) => ({
        ...step,
        priceCents: formatAmountInput(step.priceCents)
      })),
      bedsPerRoom: roomOption?.bedsPerRoom ?? MIN_BEDS_PER_ROOM,
      saleStatus: roomOption?.saleStatus ?? "on_sale"
    },
    roomOption && { version: roomOption.version, displayValues: buildDisplayValues(roomOption) }
  );
}
