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
const HEADER_HEIGHT = 80;

type Toast = Pick<BannerProps, "tone" | "title" | "message">;
type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

/** A modal covers the provider's instance, so `ModalSheet` renders its own. */
export function CurrentToast(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useContext(CurrentToastContext);
  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + HEADER_HEIGHT, marginLeft: insets.left }]}>
      <Banner {...toast} />
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MILLIS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <CurrentToastContext value={toast}>
        {children}
        <CurrentToast />
      </CurrentToastContext>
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
