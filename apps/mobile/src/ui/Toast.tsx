import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from "react-native";
import { Banner, type BannerProps, getBannerText } from "./Banner.tsx";
import { FLOATING_SHADOW, GUTTER, RADIUS } from "./theme.ts";

const TOAST_DURATION_MILLIS = 5000;

type Toast = Pick<BannerProps, "tone" | "title" | "message">;
type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

/** Each frame renders it at a `position` that leaves the frame's own controls visible. */
export function CurrentToast({
  position,
}: {
  position: Pick<ViewStyle, "top" | "right" | "bottom" | "left">;
}): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  if (!toast) return null;
  return (
    <View style={[styles.toast, position]}>
      <Banner {...toast} isAnnounced={false} />
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(getBannerText(toast));
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MILLIS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: 0,
    right: 0,
    marginHorizontal: GUTTER,
    marginVertical: 12,
    borderRadius: RADIUS.input,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
});
