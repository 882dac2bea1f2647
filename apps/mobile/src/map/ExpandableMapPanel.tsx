import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { RADIUS, useColors } from "../ui/theme.ts";
import { type MapPanelProps, PANEL_CONTENT_STYLE, PanelFooter, PanelHeader } from "./MapPanel.tsx";
import { useAndroidBack } from "./useAndroidBack.ts";
import { useSheetGestureHandlers } from "./useSheetGestureHandlers.ts";

interface ExpandableMapPanelProps extends MapPanelProps {
  collapsedHeight: number;
  /** Without it, the expanded sheet covers the map, whose layout then stays as it is. */
  expandedHeight?: number;
  /** The sheet stays this far below the top of the screen. */
  topInset: number;
}

/** Vertical travel before the sheet takes a drag, so that sliders keep horizontal drags. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

/** A bottom sheet that can be dragged up from `collapsedHeight`, above a fixed footer. */
export function ExpandableMapPanel({
  collapsedHeight,
  expandedHeight,
  topInset,
  header,
  footer,
  resetKey,
  onHeightChange,
  children,
}: ExpandableMapPanelProps): ReactElement {
  const colors = useColors();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight ?? "100%"],
    [collapsedHeight, expandedHeight],
  );
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(0);
  const reservedHeight = isExpanded && expandedHeight ? expandedHeight : collapsedHeight;

  // The sheet does not call `onChange` after a drag that ends exactly on a snap point.
  useAnimatedReaction(
    () => animatedIndex.get() > 0.5,
    (isNowExpanded, wasExpanded) => {
      if (isNowExpanded !== wasExpanded) scheduleOnRN(setIsExpanded, isNowExpanded);
    },
  );
  useAndroidBack(isExpanded, () => sheetRef.current?.collapse());
  useEffect(() => sheetRef.current?.collapse(), [resetKey]);
  useEffect(
    () => onHeightChange(footerHeight + reservedHeight),
    [onHeightChange, footerHeight, reservedHeight],
  );

  // The shadow fades the content that continues under the footer.
  const footerStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 -5px 8px ${colors.surface}`,
  };

  function handleFooterLayout({ nativeEvent }: LayoutChangeEvent): void {
    setFooterHeight(nativeEvent.layout.height);
  }

  return (
    <>
      <View style={[styles.spacer, { height: reservedHeight }]} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        topInset={topInset}
        bottomInset={footerHeight}
        activeOffsetY={DRAG_ACTIVATION_OFFSETS}
        failOffsetX={DRAG_ACTIVATION_OFFSETS}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.borderStrong }]}
        animatedIndex={animatedIndex}
        gestureEventsHandlersHook={useSheetGestureHandlers}
      >
        <PanelHeader>{header}</PanelHeader>
        <BottomSheetScrollView key={resetKey} contentContainerStyle={PANEL_CONTENT_STYLE}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
      <View style={footerStyle} onLayout={handleFooterLayout}>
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
  spacer: { pointerEvents: "none" },
  handle: { width: 40, height: 5 },
});
