import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useColors } from "./theme.ts";

export function useNavigationTheme(): Theme {
  const { background } = useColors();
  return { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
}
