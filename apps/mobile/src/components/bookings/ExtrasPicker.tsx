import type { ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Extra } from "@rueda/shared/schemas/events";

import { Stack } from "../ui/Stack";
import { ExtraCard } from "./ExtraCard";

interface ExtrasPickerProps {
  /** Each extra's `stock` limits its total quantity across sizes, and `sizeStocks` that of each size. */
  extras: Extra[];
  selections: ExtraSelection[];
  onChange: (selections: ExtraSelection[]) => void;
}

export function ExtrasPicker({ extras, selections, onChange }: ExtrasPickerProps) {
  function setQuantity(extraId: string, size: string | null, qty: number) {
    const otherSelections = selections.filter(
      (selection) => selection.extraId !== extraId || (selection.size ?? null) !== size
    );
    onChange(qty === 0 ? otherSelections : [...otherSelections, { extraId, size, qty }]);
  }

  return (
    <Stack gap="sm">
      {extras.map((extra) => (
        <ExtraCard
          key={extra.id}
          extra={extra}
          selections={selections.filter(({ extraId }) => extraId === extra.id)}
          onQuantityChange={(size, qty) => setQuantity(extra.id, size, qty)}
        />
      ))}
    </Stack>
  );
}
