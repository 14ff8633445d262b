import type { AuthResult } from "@rueda/shared/schemas/accounts";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { startSession } from "../../store/accounts/sessionThunks";
import { useAppDispatch } from "../useAppStore";
import { usePendingAction } from "../usePendingAction";

/** Submits `form` with `authenticate` and starts the resulting session. The button and the return key share one guard. */
export function useSessionForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  authenticate: (values: Output) => Promise<{ data?: AuthResult }>
) {
  const dispatch = useAppDispatch();
  const { runAction, isPending } = usePendingAction(
    form.handleSubmit(async (values) => {
      const { data } = await authenticate(values);
      if (data) await dispatch(startSession(data));
    })
  );
  return { submitForm: runAction, isSubmitting: isPending };
}
