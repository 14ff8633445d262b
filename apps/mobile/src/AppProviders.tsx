import { useFonts } from "expo-font";
import { useEffect, useSyncExternalStore, type ReactNode } from "react";
import { Provider } from "react-redux";

import { reportAppError, sendStoredReports } from "./api/appErrors/errorReports";
import { selectApiUrl } from "./api/client/clientState";
import type { DeviceServices } from "./device/DeviceServices";
import { DeviceServicesProvider } from "./device/DeviceServicesProvider";
import { selectAuthStatus } from "./store/accounts/authSlice";
import type { AppStore } from "./store/createStore";
import { monitorNetwork } from "./store/network/monitorNetwork";
import { fontSources } from "./theme/fonts";

interface AppProvidersProps {
  services: DeviceServices;
  store: AppStore;
  children: ReactNode;
}

/** Renders nothing until the store is rehydrated, because rehydration discards every earlier action. */
export function AppProviders({ services, store, children }: AppProvidersProps) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isRestored = useSyncExternalStore(
    store.subscribe,
    () => selectAuthStatus(store.getState()) !== "restoring"
  );

  useEffect(() => (isRestored ? monitorNetwork(store) : undefined), [isRestored, store]);

  useEffect(() => {
    const apiUrl = selectApiUrl(store.getState());
    void sendStoredReports(apiUrl);
    return services.uncaughtErrors.subscribeToErrors((error, kind) => reportAppError(apiUrl, error, kind));
  }, [services, store]);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <DeviceServicesProvider services={services}>
      <Provider store={store}>{children}</Provider>
    </DeviceServicesProvider>
  );
}
