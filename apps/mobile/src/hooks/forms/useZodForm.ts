import { toNestErrors } from "@hookform/resolvers";
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver
} from "react-hook-form";
import type { z } from "zod";

import { translateIssue } from "../../i18n/translateIssue";

// zodResolver exposes only an issue's English `message`; translation needs its code, limits and params.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errorsByPath[issue.path.join(".")] ??= { type: issue.code, message: translateIssue(issue) };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** `useForm` validated by `schema`, with translated field errors. `handleSubmit` passes the parsed output. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>
) {
  return useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
}
