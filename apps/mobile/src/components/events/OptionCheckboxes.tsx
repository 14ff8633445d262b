import type { RoomOption } from "@rueda/shared/schemas/events";
import { union, xor } from "es-toolkit";

import { useOptionIdFormatter } from "../../hooks/events/useOptionIdFormatter";
import { Checkbox } from "../ui/Checkbox";
import { Stack } from "../ui/Stack";

interface OptionCheckboxesProps {
  roomOptions: RoomOption[];
  /** Can contain the id of a deleted option, which is listed until it is deselected. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function OptionCheckboxes({ roomOptions, selectedIds, onChange }: OptionCheckboxesProps) {
  const formatOptionId = useOptionIdFormatter(roomOptions);
  const listedIds = union(
    roomOptions.map(({ id }) => id),
    selectedIds
  );

  return (
    <Stack gap="none">
      {listedIds.map((id) => (
        <Checkbox
          key={id}
          label={formatOptionId(id)}
          isChecked={selectedIds.includes(id)}
          onChange={() => onChange(xor(selectedIds, [id]))}
        />
      ))}
    </Stack>
  );
}
