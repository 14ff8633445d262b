import { createContext, use, useEffect, useState, type ReactNode } from "react";

import { useNetworkStatus } from "../api/useNetworkStatus";
import { useAppStore } from "../store/hooks";
import { RealtimeClient } from "./RealtimeClient";

const RealtimeContext = createContext<RealtimeClient | null>(null);

/** Keeps one socket open while it is mounted and the device is online. */
export function RealtimeProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const { isOffline } = useNetworkStatus();
  const [client] = useState(() => new RealtimeClient());

  useEffect(() => (isOffline ? undefined : client.connect(store)), [client, isOffline, store]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtimeClient(): RealtimeClient {
  const client = use(RealtimeContext);
  if (!client) throw new Error("useRealtimeClient requires a RealtimeProvider ancestor");
  return client;
}
