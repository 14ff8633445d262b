import * as Linking from "expo-linking";
import type { Links } from "../types/system";

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings
};
