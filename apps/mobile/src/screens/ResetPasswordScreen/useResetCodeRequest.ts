import { useRequestResetCodeMutation } from "../../api/authApi";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectDeviceToken } from "../../store/accounts/deviceSlice";

export function useResetCodeRequest() {
  const deviceToken = useAppSelector(selectDeviceToken);
  const [sendRequest, { error }] = useRequestResetCodeMutation();
  return { requestResetCode: (email: string) => sendRequest({ email, deviceToken }), error };
}
