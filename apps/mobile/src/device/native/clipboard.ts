import { setStringAsync } from "expo-clipboard";
import type { Clipboard } from "../types/clipboard";

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  }
};
