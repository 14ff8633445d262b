import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";

import { displayFontFamily } from "./tokens";

/** The argument for expo-font's `useFonts`. */
export const fontSources = { [displayFontFamily]: BricolageGrotesque_700Bold };
