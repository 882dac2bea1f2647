import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSettings } from "../account/AccountContext.ts";
import { CurrentToast } from "../ui/Toast.tsx";
import { useIsLandscape } from "../ui/useIsLandscape.ts";
import { ExpandableMapPanel } from "./ExpandableMapPanel.tsx";
import { MapCanvas, type MapContentProps } from "./MapCanvas.tsx";
import { MapPanel } from "./MapPanel.tsx";
import { MapUnavailableBanner } from "./MapUnavailableBanner.tsx";
import { ScaleBar } from "./ScaleBar.tsx";

interface MapScreenProps extends MapContentProps, PropsWithChildren {
  /** A `MapHeader`, and any banners below it. */
  header: ReactNode;
  /** `IconButton`s, stacked in the bottom-right corner of the visible map. */
  controls?: ReactNode;
  /** `MapAnchor`s and `DragHandle`s. */
  overlays?: ReactNode;
  /** The panel's buttons, which never scroll away. */
  footer?: ReactNode;
  /** Makes the portrait panel a draggable sheet that first shows this much of its content. */
  collapsedPanelHeight?: number;
  /** A change collapses the panel and scrolls it to its top. */
  panelResetKey?: number;
  /** The panel is the main content, and the map a strip above it. */
  isPanelPrimary?: boolean;
}

const HEADER_HEIGHT = 56;
const ATTRIBUTION_HEIGHT = 24;
const EDGE_MARGIN = 12;
const MAX_SIDE_PANEL_WIDTH = 380;

/** An edge-to-edge map under a header and a panel. `children` are the panel's content. */
export function MapScreen({
  header,
  controls,
  overlays,
  footer,
  collapsedPanelHeight,
  panelResetKey,
  isPanelPrimary,
  children,
  ...mapProps
}: MapScreenProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { units } = useSettings();
  const isLandscape = useIsLandscape();
  const [panelHeight, setPanelHeight] = useState(0);
  const sideWidth = isLandscape ? Math.min(MAX_SIDE_PANEL_WIDTH + safeArea.right, width / 2) : null;
  const insets = {
    top: safeArea.top + (isPanelPrimary && !isLandscape ? 0 : HEADER_HEIGHT),
    left: safeArea.left,
    right: sideWidth ?? 0,
    bottom: isLandscape ? safeArea.bottom : panelHeight,
  };
  const chromeMargins = {
    marginTop: safeArea.top,
    marginLeft: safeArea.left,
    marginBottom: isLandscape ? safeArea.bottom : (collapsedPanelHeight ?? 0),
  };
  const panelProps = { footer, children, resetKey: panelResetKey, onHeightChange: setPanelHeight };

  return (
    <View style={styles.screen}>
      <MapCanvas {...mapProps} insets={insets}>
        {overlays}
      </MapCanvas>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, styles.passThrough, isLandscape && styles.landscape]}
      >
        <View style={[styles.chrome, styles.passThrough, chromeMargins]}>
          <View style={[styles.stack, styles.passThrough]}>
            {header}
            <MapUnavailableBanner />
          </View>
          <View style={[styles.bottomRow, styles.passThrough]}>
            <View style={styles.scale}>
              {!isPanelPrimary && <ScaleBar controller={mapProps.controller} units={units} />}
            </View>
            <View style={[styles.stack, styles.controls, styles.passThrough]}>{controls}</View>
          </View>
        </View>
        {collapsedPanelHeight && !isLandscape ? (
          <ExpandableMapPanel {...panelProps} collapsedHeight={collapsedPanelHeight} />
        ) : (
          <MapPanel {...panelProps} sideWidth={sideWidth} isPrimary={isPanelPrimary} />
        )}
      </KeyboardAvoidingView>
      <CurrentToast
        position={{ top: safeArea.top + HEADER_HEIGHT, right: sideWidth ?? 0, left: safeArea.left }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscape: { flexDirection: "row" },
  passThrough: { pointerEvents: "box-none" },
  chrome: {
    flex: 1,
    justifyContent: "space-between",
    padding: EDGE_MARGIN,
    paddingTop: 8,
    overflow: "hidden",
  },
  stack: { gap: 8 },
  bottomRow: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
  controls: { alignItems: "flex-end" },
  scale: { marginBottom: ATTRIBUTION_HEIGHT, pointerEvents: "none" },
});
