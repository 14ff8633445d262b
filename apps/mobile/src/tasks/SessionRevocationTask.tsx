import type { SessionRevocation } from "@rueda/shared/schemas/accounts";

import { useAppDispatch, useAppSelector } from "../hooks/useAppStore";
import { useForegroundInterval } from "../hooks/useForegroundInterval";
import { useNetworkStatus } from "../hooks/useNetworkStatus";
import { selectPendingRevocations } from "../store/accounts/deviceSlice";
import { sendRevocation } from "../store/accounts/sessionThunks";

const RETRY_INTERVAL_MS = 20_000;

function RevocationSender({ revocation }: { revocation: SessionRevocation }) {
  const dispatch = useAppDispatch();
  useForegroundInterval(() => dispatch(sendRevocation(revocation)), RETRY_INTERVAL_MS);
  return null;
}

/** Tells the server of each sign-out until it has answered. It runs while signed out too. */
export function SessionRevocationTask() {
  const revocations = useAppSelector(selectPendingRevocations);
  const { isOffline } = useNetworkStatus();
  if (isOffline) return null;

  return revocations.map((revocation) => (
    <RevocationSender key={revocation.authSessionId} revocation={revocation} />
  ));
}
