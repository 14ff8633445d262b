import type { SignInResult } from "@rueda/shared/schemas/accounts";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { selectDeviceToken } from "../../store/accounts/deviceSlice";
import { startSession } from "../../store/accounts/sessionThunks";
import { useAppDispatch, useAppSelector } from "../useAppStore";
import { usePendingAction } from "../usePendingAction";

/** Submits `form` with `authenticate` and starts the resulting session. The button and the return key share one guard. */
export function useSessionForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  authenticate: (request: Output & { deviceToken?: string }) => Promise<{ data?: SignInResult }>
) {
  const dispatch = useAppDispatch();
  const deviceToken = useAppSelector(selectDeviceToken);
  const { runAction, isPending } = usePendingAction(
    form.handleSubmit(async (values) => {
      const { data } = await authenticate({ ...values, deviceToken });
      if (data) await dispatch(startSession(data));
    })
  );
  return { submitForm: runAction, isSubmitting: isPending };
}
