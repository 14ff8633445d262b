import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { useSelector, useStore } from "react-redux";

import { selectIsOffline } from "../api/client/clientState";
import type { AppStore } from "../store/createStore";
import { RealtimeClient } from "./RealtimeClient";

const RealtimeContext = createContext<RealtimeClient | null>(null);

/** Keeps one socket open while it is mounted and the device is online. */
export function RealtimeProvider({ children }: { children: ReactNode }) {
  const store = useStore() as AppStore;
  const isOffline = useSelector(selectIsOffline);
  const [client] = useState(() => new RealtimeClient());

  useEffect(() => (isOffline ? undefined : client.connect(store)), [client, isOffline, store]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtimeClient(): RealtimeClient {
  const client = use(RealtimeContext);
  if (!client) throw new Error("useRealtimeClient requires a RealtimeProvider ancestor");
  return client;
}
