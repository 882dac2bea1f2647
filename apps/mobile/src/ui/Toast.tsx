import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner, type BannerProps } from "./Banner.tsx";
import { FLOATING_SHADOW, GUTTER, RADIUS } from "./theme.ts";

const TOAST_DURATION_MILLIS = 5000;
const HEADER_HEIGHT = 68;

type Toast = Pick<BannerProps, "tone" | "title" | "message">;
type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MILLIS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
          <Banner {...toast} />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    maxWidth: 420,
    borderRadius: RADIUS.input,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
});
