import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useState } from "react";

import { AppProviders } from "./AppProviders";
import type { DeviceServices } from "./device/DeviceServices";
import { createStore } from "./store/createStore";

const routes = require.context("../app");

// RootLayout hides the splash screen once the session is restored.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: DeviceServices;
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
}

export function App({ services, apiUrl }: AppProps) {
  const [store] = useState(() => createStore(services, apiUrl));

  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
