import type { ImageStyle, TextStyle, ViewStyle } from "react-native";

import { darkTheme, lightTheme, useTheme, type Theme } from "./useTheme";

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Evaluates `buildStyles` once per theme and returns a hook that selects the active theme's result. */
export function createStyles<Styles extends NamedStyles>(buildStyles: (theme: Theme) => Styles) {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
