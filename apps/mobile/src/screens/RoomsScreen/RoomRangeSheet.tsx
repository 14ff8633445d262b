import type { EventDetail } from "@rueda/shared/schemas/events";
import { roomRangeSchema, type RoomRange } from "@rueda/shared/schemas/roomAssignments";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useClearRoomRangeMutation, useNumberRoomRangeMutation } from "../../api/roomAssignmentsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { SelectField } from "../../components/forms/SelectField";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";

export interface RangeAction {
  action: "numberRange" | "clearRange";
  initialOptionId: string;
}

interface RoomRangeSheetProps extends RangeAction {
  event: EventDetail;
  onClose: () => void;
}

export function RoomRangeSheet({ event, action, initialOptionId, onClose }: RoomRangeSheetProps) {
  const { t } = useTranslation("rooms");
  const { showToast } = useToast();
  const formatOptionName = useOptionFormatter();
  const [numberRoomRange] = useNumberRoomRangeMutation();
  const [clearRoomRange] = useClearRoomRangeMutation();
  const form = useZodForm(roomRangeSchema, { roomOptionId: initialOptionId });

  const isClearing = action === "clearRange";
  const options = event.roomOptions
    .filter((option) => option.type !== "pass")
    .map((option) => ({ value: option.id, label: formatOptionName(option) }));

  async function submitRange(range: RoomRange) {
    const sendRange = isClearing ? clearRoomRange : numberRoomRange;
    const { changedCount, unnumberedCount } = await sendRange({ ...range, eventId: event.id }).unwrap();
    const sentences = [
      t(`${action}.changed`, { count: changedCount }),
      !isClearing && unnumberedCount > 0 && t("numberRange.remaining", { unnumberedCount })
    ];
    showToast(compact(sentences).join(" "));
  }

  return (
    <FormSheet
      form={form}
      title={t(`${action}.title`)}
      subtitle={t(`${action}.hint`)}
      submitLabel={t(`${action}.submit`)}
      isDestructive={isClearing}
      onSubmit={submitRange}
      onClose={onClose}
    >
      {options.length > 1 && (
        <SelectField control={form.control} name="roomOptionId" label={t("range.option")} options={options} />
      )}
      <IntegerField control={form.control} name="firstNumber" label={t("range.firstNumber")} />
      <IntegerField control={form.control} name="lastNumber" label={t("range.lastNumber")} />
    </FormSheet>
  );
}
