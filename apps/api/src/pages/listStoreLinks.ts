import type { Settings } from "../config.ts";

/** The app's pages in the stores that the operator has configured. */
export function listStoreLinks({ iosApp, androidApp }: Settings) {
  const stores = [
    { name: "App Store", url: iosApp?.storeUrl },
    { name: "Google Play", url: androidApp?.storeUrl }
  ];
  return stores.filter(({ url }) => url);
}
