import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { RADIUS, useColors } from "../ui/theme.ts";
import { type MapPanelProps, PANEL_CONTENT_STYLE, PanelFooter } from "./MapPanel.tsx";

/** Vertical travel before the sheet takes a drag, so that sliders keep horizontal drags. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

/** A bottom sheet that can be dragged up from `collapsedHeight`, above a fixed footer. */
export function ExpandableMapPanel({
  collapsedHeight,
  footer,
  resetKey,
  onHeightChange,
  children,
}: MapPanelProps & { collapsedHeight: number }): ReactElement {
  const colors = useColors();
  const [footerHeight, setFooterHeight] = useState(0);
  const snapPoints = useMemo(() => [collapsedHeight, "84%"], [collapsedHeight]);
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => sheetRef.current?.collapse(), [resetKey]);
  useEffect(
    () => onHeightChange(footerHeight + collapsedHeight),
    [onHeightChange, footerHeight, collapsedHeight],
  );

  function handleFooterLayout({ nativeEvent }: LayoutChangeEvent): void {
    setFooterHeight(nativeEvent.layout.height);
  }

  return (
    <>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={false}
        bottomInset={footerHeight}
        activeOffsetY={DRAG_ACTIVATION_OFFSETS}
        failOffsetX={DRAG_ACTIVATION_OFFSETS}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.borderStrong }]}
      >
        <BottomSheetScrollView key={resetKey} contentContainerStyle={PANEL_CONTENT_STYLE}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
      <View style={{ backgroundColor: colors.surface }} onLayout={handleFooterLayout}>
        <PanelFooter>{footer}</PanelFooter>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { width: 40, height: 5 },
});
