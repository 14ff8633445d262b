import * as Linking from "expo-linking";
import { Share } from "react-native";
import type { Links } from "../types/system";

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  openSettings: Linking.openSettings
};
