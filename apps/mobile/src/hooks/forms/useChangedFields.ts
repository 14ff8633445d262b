import { pickBy } from "es-toolkit";
import { useFormState, type Control, type FieldValues } from "react-hook-form";

/**
 * Returns a function that reduces submitted values to the fields that the user edited. Sending only
 * those keeps a stale form from overwriting a concurrent change, such as `stock` sold meanwhile.
 */
export function useChangedFields<Values extends FieldValues, Output extends object>(
  control: Control<Values, unknown, Output>
) {
  const { dirtyFields } = useFormState({ control });

  return (values: Output): Partial<Output> => pickBy(values, (_value, name) => name in dirtyFields);
}
