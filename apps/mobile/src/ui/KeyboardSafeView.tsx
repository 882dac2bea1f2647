import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { Keyboard, type KeyboardEvent, View, type ViewProps } from "react-native";

/** The window coordinate of the keyboard's top edge, or Infinity while it is hidden. */
function useKeyboardTop(): number {
  const [metrics, setMetrics] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics() : undefined,
  );

  useEffect(() => {
    const handleShow = (event: KeyboardEvent): void => setMetrics(event.endCoordinates);
    const handleHide = (): void => setMetrics(undefined);
    // Android sends only the `Did` events.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", handleShow),
      Keyboard.addListener("keyboardDidShow", handleShow),
      Keyboard.addListener("keyboardWillHide", handleHide),
      Keyboard.addListener("keyboardDidHide", handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS can report screenY=0 when "Prefer Cross-Fade Transitions" is on.
  return metrics?.screenY || Infinity;
}

/**
 * Pads its bottom by the part that the keyboard covers. Unlike `KeyboardAvoidingView`, it also works
 * below the flight bar, and when the keyboard is already open at mount.
 */
export function KeyboardSafeView({
  style,
  children,
}: Pick<ViewProps, "style" | "children">): ReactElement {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [viewBottom, setViewBottom] = useState(0);
  const paddingBottom = Math.max(0, viewBottom - useKeyboardTop());

  function measureBottom(): void {
    viewRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setViewBottom(pageY + height),
    );
  }

  return (
    <View ref={viewRef} onLayout={measureBottom} style={[style, { paddingBottom }]}>
      {children}
    </View>
  );
}
