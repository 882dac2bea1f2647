import { type TextStyle, useColorScheme } from "react-native";

const LIGHT_COLORS = {
  background: "#F5F6F1",
  surface: "#FFFFFF",
  surfaceMuted: "#EEF1E9",
  border: "#E2E6DC",
  borderStrong: "#C3CABD",
  text: "#10201A",
  textSecondary: "#4A5A52",
  placeholder: "#68766E",
  primary: "#14402F",
  onPrimary: "#FFFFFF",
  primaryMuted: "#E8EEE3",
  accent: "#C9F25C",
  onAccent: "#10201A",
  success: "#115C33",
  successFill: "#DFF3E3",
  info: "#1447A6",
  infoFill: "#E2EDFF",
  warning: "#6B4300",
  warningFill: "#FFF3D6",
  danger: "#B3261E",
  dangerFill: "#FDECE8",
  neutral: "#4A5A52",
  neutralFill: "#E9ECE4",
  scrim: "#10201A8C",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: "#0C1411",
  surface: "#16211C",
  surfaceMuted: "#212E27",
  border: "#2A3931",
  borderStrong: "#47594F",
  text: "#EEF3EC",
  textSecondary: "#A9B8AE",
  placeholder: "#8B9A90",
  primary: "#C9F25C",
  onPrimary: "#10201A",
  primaryMuted: "#243527",
  accent: "#C9F25C",
  onAccent: "#10201A",
  success: "#8FE0A9",
  successFill: "#143622",
  info: "#A9C7FF",
  infoFill: "#172B4D",
  warning: "#FFD98A",
  warningFill: "#3D2E0C",
  danger: "#FFB4A9",
  dangerFill: "#451A15",
  neutral: "#A9B8AE",
  neutralFill: "#26332C",
  scrim: "#000000A6",
};

/** Colors drawn over imagery, which is the same in both themes. */
export const MAP_COLORS = {
  background: "#2B3527",
  casing: "#10201A",
  label: "#FFFFFF",
  boundary: "#FFFFFF",
  selection: "#C9F25C",
  route: "#46E0FF",
  nextBatteryRoute: "#FFB3F0",
  homePoint: "#FFC933",
  userLocation: "#2F7BFF",
  weed: "#B5179E",
  alert: "#B3261E",
};

/** Each tone has a text color of its own name and a background color `<tone>Fill`. */
export type Tone = "success" | "info" | "warning" | "danger" | "neutral";

export const FONTS = { regular: "Inter-Regular", semiBold: "Inter-SemiBold", bold: "Inter-Bold" };

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  subtitle: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const GUTTER = 16;
export const RADIUS = { input: 14, button: 16, card: 18, sheet: 24, pill: 999 };
export const TOUCH_TARGET = { minimum: 48, primary: 56 };
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.7;
export const FLOATING_SHADOW = "0 2px 10px rgba(0, 0, 0, 0.25)";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}
