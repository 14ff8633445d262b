import "./src/i18n/intlPolyfills";

import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { nativeServices } from "./src/nativeServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built; see .env.example");

registerRootComponent(() => <App services={nativeServices} apiUrl={apiUrl} />);
