import "@expo/metro-runtime";
import "@rueda/mobile/src/i18n/intlPolyfills";
import "./device/browser/browser.css";

import { App } from "@rueda/mobile/src/App";
import { registerRootComponent } from "expo";

import { devServices } from "./device/devServices";

declare global {
  /** Set by the browser tests, so that one bundle works with an API on any port. */
  var ruedaApiUrl: string | undefined;
}

const apiUrl = globalThis.ruedaApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set; start the app with `npm run dev`");

registerRootComponent(() => <App services={devServices} apiUrl={apiUrl} />);
