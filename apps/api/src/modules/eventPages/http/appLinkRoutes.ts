import { EVENT_LINK_PREFIX } from "@rueda/shared/rules/eventLink";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publicAccess, type App } from "../../../http/routing.ts";

/** The files from which iOS and Android learn that the app may open this host's event links. */
export function registerAppLinkRoutes(app: App, { settings }: Dependencies): void {
  app.get("/.well-known/apple-app-site-association", { config: publicAccess }, async () => {
    if (!settings.iosApp) throw new AppError("NOT_FOUND", "IOS_APP_ID is not set");
    // A booking's personal link is not listed: its page is the QR code of somebody without an account.
    const components = [{ "/": `${EVENT_LINK_PREFIX}*` }];
    return { applinks: { details: [{ appIDs: [settings.iosApp.appId], components }] } };
  });

  app.get("/.well-known/assetlinks.json", { config: publicAccess }, async () => {
    if (!settings.androidApp) throw new AppError("NOT_FOUND", "ANDROID_APP_ID is not set");
    const { appId, certificateFingerprints } = settings.androidApp;
    return [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: appId,
          sha256_cert_fingerprints: certificateFingerprints
        }
      }
    ];
  });
}
