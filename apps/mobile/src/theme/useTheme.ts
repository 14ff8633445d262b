import { useColorScheme } from "react-native";

import { darkColors, lightColors, type Colors } from "./tokens";

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

/** Returns the theme that matches the system setting. */
export function useTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}
