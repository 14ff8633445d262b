import { isEqual, pickBy } from "es-toolkit";
import { useEffect, useRef, useState } from "react";
import type { DefaultValues, FieldValues, Path, UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { useZodForm } from "./useZodForm";

/** Formatted values by their translated labels, such as `{ Price: "€480" }`. */
export type DisplayValues = Partial<Record<string, string>>;

interface VersionedRecord {
  version: number;
  /** After a conflict, the form lists those that have changed. */
  displayValues: DisplayValues;
}

const versionConflictSchema = z.object({
  code: z.literal("VERSION_CONFLICT"),
  details: z.object({ version: z.int() })
});

/** Copies new `serverValues` into the fields that the user has not edited. */
function useServerValues<Input extends FieldValues, Output>(
  { getValues, setValue, resetDefaultValues }: UseFormReturn<Input, unknown, Output>,
  serverValues: DefaultValues<Input>
): void {
  const previousValues = useRef<FieldValues>(serverValues);

  useEffect(() => {
    if (isEqual(previousValues.current, serverValues)) return;
    for (const [name, value] of Object.entries(serverValues as FieldValues)) {
      if (isEqual(getValues()[name], previousValues.current[name])) setValue(name as Path<Input>, value);
    }
    resetDefaultValues(serverValues);
    previousValues.current = serverValues;
  }, [serverValues, getValues, setValue, resetDefaultValues]);
}

/**
 * `useZodForm` for a record that several users can edit. `serverValues` and `record` must come from the
 * live query result, not from a copy in state. `record` is undefined in a form that creates one.
 */
export function useVersionedForm<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  serverValues: NoInfer<DefaultValues<Input>>,
  record: VersionedRecord | undefined
) {
  const form = useZodForm(schema, serverValues);
  useServerValues(form, serverValues);
  const { isDirty, dirtyFields } = form.formState;

  // `baseRecord` is the record as it was when the user began to edit.
  const [baseRecord, setBaseRecord] = useState(record);
  const [conflictVersion, setConflictVersion] = useState<number>();
  const hasConflict = record !== undefined && conflictVersion !== undefined;
  if (!isDirty && !hasConflict && !isEqual(baseRecord, record)) setBaseRecord(record);

  // After a conflict, `conflictVersion` is accepted only once the refetch has put it on the screen.
  const expectedVersion = hasConflict ? Math.min(conflictVersion, record.version) : baseRecord?.version;
  const concurrentChanges: DisplayValues = hasConflict
    ? pickBy(record.displayValues, (text, label) => text !== baseRecord?.displayValues[label])
    : {};

  /** Calls `sendRequest`, such as a deletion, with `expectedVersion`, and rethrows its error. */
  async function sendWithVersion<Result>(
    sendRequest: (precondition: { expectedVersion?: number }) => Promise<Result>
  ): Promise<Result> {
    try {
      return await sendRequest({ expectedVersion });
    } catch (error) {
      const conflict = versionConflictSchema.safeParse(error).data;
      if (conflict) setConflictVersion(conflict.details.version);
      throw error;
    }
  }

  /** `sendWithVersion` with the edited fields of `values`. */
  function saveChanges<Result>(
    values: Output,
    sendRequest: (changes: Partial<Output> & { expectedVersion?: number }) => Promise<Result>
  ): Promise<Result> {
    const changes = pickBy(values, (_value, name) => name in dirtyFields);
    return sendWithVersion((precondition) => sendRequest({ ...changes, ...precondition }));
  }

  return { form, saveChanges, sendWithVersion, concurrentChanges };
}
