import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** The props that every form field shares. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Adds "Optional" beside the label. */
  isOptional?: boolean;
}
