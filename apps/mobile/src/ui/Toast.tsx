import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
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

interface ToastState {
  toast: Toast | null;
  openSheetCount: number;
  setOpenSheetCount: Dispatch<SetStateAction<number>>;
}

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

interface CurrentToastProps {
  position: Pick<ViewStyle, "top" | "right" | "bottom" | "left">;
  /** A sheet's instance replaces that of the screen under it. */
  isInSheet?: boolean;
}

/** Each frame renders it at a `position` that leaves the frame's own controls visible. */
export function CurrentToast({ position, isInSheet }: CurrentToastProps): ReactElement | null {
  // The outermost error screen has no provider.
  const { toast, openSheetCount, setOpenSheetCount } = useContext(ToastStateContext) ?? {};

  useEffect(() => {
    if (!isInSheet || !setOpenSheetCount) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isInSheet, setOpenSheetCount]);

  if (!toast || (openSheetCount && !isInSheet)) return null;
  return (
    <View style={[styles.toast, position]}>
      <Banner {...toast} isAnnounced={false} />
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [openSheetCount, setOpenSheetCount] = useState(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(getBannerText(toast));
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MILLIS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={{ toast, openSheetCount, setOpenSheetCount }}>
        {children}
      </ToastStateContext>
    </ShowToastContext>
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
