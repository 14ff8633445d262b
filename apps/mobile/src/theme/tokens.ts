import type { TextStyle } from "react-native";

/** Colours that are the same in both themes. */
export const brandColors = {
  mango: "#FFB43A",
  aubergine: "#21161F",
  white: "#FFFFFF",
  black: "#000000"
};

export const lightColors = {
  background: "#FBF7F2",
  surface: "#FFFFFF",
  surfaceMuted: "#F2EBE3",
  border: "#E7DED5",
  borderStrong: "#92848D",
  overlay: "rgba(33, 22, 31, 0.5)",
  text: "#21161F",
  textMuted: "#6A5C68",
  accent: brandColors.mango,
  onAccent: brandColors.aubergine,
  accentText: "#9A4A00",
  accentSoft: "#FFF0D4",
  ownBubble: "#FFE4B3",
  success: "#14713F",
  successSoft: "#E2F4E9",
  danger: "#BE2331",
  dangerSoft: "#FCE8E8",
  info: "#1D5CB8",
  infoSoft: "#E5EFFC"
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#17111C",
  surface: "#241B2B",
  surfaceMuted: "#32273B",
  border: "#3A2E44",
  borderStrong: "#7D6E85",
  overlay: "rgba(0, 0, 0, 0.65)",
  text: "#F7F1EC",
  textMuted: "#B5A8BA",
  accent: brandColors.mango,
  onAccent: brandColors.aubergine,
  accentText: "#FFB43A",
  accentSoft: "#3F2E24",
  ownBubble: "#4A3420",
  success: "#56D99A",
  successSoft: "#1D3830",
  danger: "#FF8585",
  dangerSoft: "#42222E",
  info: "#7DB9FF",
  infoSoft: "#222F4A"
};

/** Foreground and background pairs for badges, banners and icon tiles. */
export const tones = {
  neutral: { foreground: "textMuted", background: "surfaceMuted" },
  accent: { foreground: "accentText", background: "accentSoft" },
  success: { foreground: "success", background: "successSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
  info: { foreground: "info", background: "infoSoft" }
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Full-screen scan results look the same in both themes. */
export const scanResultColors = {
  valid: { foreground: brandColors.aubergine, background: darkColors.success },
  used: { foreground: brandColors.aubergine, background: brandColors.mango },
  invalid: { foreground: brandColors.white, background: lightColors.danger }
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export type SpacingName = keyof typeof spacing;

export const radii = { sm: 10, md: 16, pill: 999 };

export const sizes = { touchTarget: 48, primaryButton: 56 };

export const pressedOpacity = 0.7;
export const disabledOpacity = 0.45;

export const displayFontFamily = "BricolageGrotesque_700Bold";

export const typography = {
  title: { fontFamily: displayFontFamily, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: displayFontFamily, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" }
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
