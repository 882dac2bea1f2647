import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { useSettings } from "../account/AccountContext.ts";
import { KeyboardSafeView } from "../ui/KeyboardSafeView.tsx";
import { TOUCH_TARGET } from "../ui/theme.ts";
import { CurrentToast } from "../ui/Toast.tsx";
import { useIsLandscape } from "../ui/useIsLandscape.ts";
import { ExpandableMapPanel } from "./ExpandableMapPanel.tsx";
import { MapCanvas, type MapContentProps } from "./MapCanvas.tsx";
import { MapPanel } from "./MapPanel.tsx";
import { MapUnavailableBanner } from "./MapUnavailableBanner.tsx";
import { SCALE_BAR_SIZE, ScaleBar } from "./ScaleBar.tsx";
import type { CornerOverlay } from "./viewport.ts";

interface MapScreenProps extends MapContentProps, PropsWithChildren {
  /** A `MapHeader`, and any banners below it. The bounds are fitted below them. */
  header: ReactNode;
  /** Transient badges below the header, which do not move the map. */
  notices?: ReactNode;
  /** `IconButton`s, stacked in the bottom-right corner of the visible map. */
  controls?: ReactNode;
  /** `MapAnchor`s and `DragHandle`s. */
  overlays?: ReactNode;
  /** Positioned like `overlays`, but drawn above the controls. */
  callout?: ReactNode;
  /** Stays above the panel's scrolling content. */
  panelHeader?: ReactNode;
  /** The panel's buttons, which never scroll away. */
  footer?: ReactNode;
  /** Makes the portrait panel a draggable sheet that first shows this much of its content. */
  collapsedPanelHeight?: number;
  /** Limits the expanded sheet, and keeps the bounds fitted into the map that remains above it. */
  expandedPanelHeight?: number;
  /** A change collapses the panel and scrolls it to its top. */
  panelResetKey?: number;
  /** The panel is the main content, and the map a strip above it. */
  isPanelPrimary?: boolean;
}

const ATTRIBUTION_SIZE = { width: 112, height: 22 };
const EDGE_MARGIN = 12;
const GAP = 8;
const MAX_SIDE_PANEL_WIDTH = 380;

function addMargins({ width, height }: CornerOverlay): CornerOverlay {
  return { width: EDGE_MARGIN + width + GAP, height: EDGE_MARGIN + height + GAP };
}

const LEFT_OVERLAYS = [
  ATTRIBUTION_SIZE,
  { width: SCALE_BAR_SIZE.width, height: ATTRIBUTION_SIZE.height + SCALE_BAR_SIZE.height },
];

/** A strip is too low for bounds below its header, so they are fitted between the two buttons. */
const STRIP_OVERLAYS = [{ width: TOUCH_TARGET.minimum, height: Infinity }];

/** An edge-to-edge map under a header and a panel. `children` are the panel's content. */
export function MapScreen({
  header,
  notices,
  controls,
  overlays,
  callout,
  panelHeader,
  footer,
  collapsedPanelHeight,
  expandedPanelHeight,
  panelResetKey,
  isPanelPrimary,
  children,
  ...mapProps
}: MapScreenProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { units } = useSettings();
  const isLandscape = useIsLandscape();
  const { areControlsHidden } = useSnapshot(mapProps.controller.state);
  const [panelHeight, setPanelHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(TOUCH_TARGET.minimum);
  const [controlsSize, setControlsSize] = useState({ width: 0, height: 0 });
  const isStrip = isPanelPrimary && !isLandscape;
  const cornerOverlays = isStrip ? STRIP_OVERLAYS : [...LEFT_OVERLAYS, controlsSize];
  const sideWidth = isLandscape ? Math.min(MAX_SIDE_PANEL_WIDTH + safeArea.right, width / 2) : null;
  const insets = {
    top: safeArea.top + (isStrip ? 0 : GAP + headerHeight),
    left: safeArea.left,
    right: sideWidth ?? 0,
    bottom: isLandscape ? safeArea.bottom : panelHeight,
  };
  const chromeMargins = {
    marginTop: safeArea.top,
    marginLeft: safeArea.left,
    marginBottom: isLandscape ? safeArea.bottom : 0,
  };
  const panelProps = {
    header: panelHeader,
    footer,
    children,
    resetKey: panelResetKey,
    onHeightChange: setPanelHeight,
  };

  return (
    <View style={styles.screen}>
      <MapCanvas {...mapProps} insets={insets} cornerOverlays={cornerOverlays.map(addMargins)}>
        {overlays}
      </MapCanvas>
      <KeyboardSafeView
        style={[styles.screen, styles.passThrough, isLandscape && styles.landscape]}
      >
        <View style={[styles.chrome, styles.passThrough, chromeMargins]}>
          <View style={[styles.stack, styles.passThrough]}>
            <View
              style={[styles.stack, styles.passThrough]}
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            >
              {header}
              <MapUnavailableBanner isCompact={isPanelPrimary} />
            </View>
            {notices}
          </View>
          <View
            aria-hidden={areControlsHidden}
            style={[styles.bottomRow, areControlsHidden ? styles.hidden : styles.passThrough]}
          >
            <View style={styles.scale}>
              {!isPanelPrimary && <ScaleBar controller={mapProps.controller} units={units} />}
            </View>
            <View
              style={[styles.stack, styles.controls, styles.passThrough]}
              onLayout={({ nativeEvent }) => setControlsSize(nativeEvent.layout)}
            >
              {controls}
            </View>
          </View>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.passThrough]}>{callout}</View>
        {collapsedPanelHeight && !isLandscape ? (
          <ExpandableMapPanel
            {...panelProps}
            collapsedHeight={collapsedPanelHeight}
            expandedHeight={expandedPanelHeight}
            topInset={insets.top + GAP}
          />
        ) : (
          <MapPanel {...panelProps} sideWidth={sideWidth} isPrimary={isPanelPrimary} />
        )}
      </KeyboardSafeView>
      <CurrentToast
        position={{
          top: safeArea.top + GAP + headerHeight,
          right: sideWidth ?? 0,
          left: safeArea.left,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscape: { flexDirection: "row" },
  passThrough: { pointerEvents: "box-none" },
  hidden: { opacity: 0, pointerEvents: "none" },
  chrome: {
    flex: 1,
    justifyContent: "space-between",
    padding: EDGE_MARGIN,
    paddingTop: GAP,
    overflow: "hidden",
  },
  stack: { gap: GAP },
  bottomRow: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
  controls: { alignItems: "flex-end" },
  scale: { marginBottom: ATTRIBUTION_SIZE.height, pointerEvents: "none" },
});
