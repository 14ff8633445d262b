import type { ExtraSelection } from "@rueda/shared/schemas/bookings";
import { isEqual, sumBy, uniqWith } from "es-toolkit";
import { useEffect, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { ChangeFormValues } from "./changeForm";

function isSameItem(first: ExtraSelection, second: ExtraSelection): boolean {
  return first.extraId === second.extraId && (first.size ?? null) === (second.size ?? null);
}

function countUnits(selections: ExtraSelection[], item: ExtraSelection): number {
  return sumBy(selections, (selection) => (isSameItem(selection, item) ? selection.qty : 0));
}

/** A three-way merge: each item that `edited` left as in `base` takes its quantity from `current`. */
function mergeSelections(base: ExtraSelection[], edited: ExtraSelection[], current: ExtraSelection[]) {
  return uniqWith([...current, ...edited], isSameItem)
    .map((item) => {
      const isEdited = countUnits(edited, item) !== countUnits(base, item);
      return { ...item, qty: countUnits(isEdited ? edited : current, item) };
    })
    .filter((item) => item.qty > 0);
}

/** Copies the extras that someone else adds into an edited form, so that saving after the conflict keeps them. */
export function useConcurrentExtras(
  { getValues, setValue }: Pick<UseFormReturn<ChangeFormValues>, "getValues" | "setValue">,
  serverExtras: ExtraSelection[]
): void {
  const baseExtras = useRef(serverExtras);

  useEffect(() => {
    if (isEqual(baseExtras.current, serverExtras)) return;
    setValue("extras", mergeSelections(baseExtras.current, getValues("extras"), serverExtras), {
      shouldDirty: true
    });
    baseExtras.current = serverExtras;
  }, [serverExtras, getValues, setValue]);
}
