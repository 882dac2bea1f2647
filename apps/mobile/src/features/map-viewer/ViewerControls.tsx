import { getBounds, getBoundsCenter, type LatLng } from "@cropmap/geo";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { LocateButton } from "../../map/LocateButton.tsx";
import { Row } from "../../ui/Stack.tsx";
import { FLOATING_SHADOW, RADIUS, useColors } from "../../ui/theme.ts";
import { IconButton } from "../../ui/IconButton.tsx";
import { isNearField } from "./location/guidance.ts";
import { LOCATION_PURPOSE } from "./location/LocationPermissionBanner.tsx";
import type { Viewer } from "./useViewer.ts";

export function ViewerControls({ viewer }: { viewer: Viewer }): ReactElement {
  const colors = useColors();
  const { controller, bounds } = viewer;

  function showPosition(position: LatLng): void {
    if (isNearField(position, bounds)) controller.centerOn(position);
    else controller.fitBounds(getBounds([position, getBoundsCenter(bounds)]));
  }

  return (
    <Row>
      <Row gap={0} style={[styles.zoom, { backgroundColor: colors.surface }]}>
        <IconButton
          variant="plain"
          icon={Minus}
          label="Zoom out"
          onPress={() => controller.zoomBy(-1)}
        />
        <IconButton
          variant="plain"
          icon={Plus}
          label="Zoom in"
          onPress={() => controller.zoomBy(1)}
        />
      </Row>
      <LocateButton permissionMessage={LOCATION_PURPOSE} onLocated={showPosition} />
    </Row>
  );
}

const styles = StyleSheet.create({
  zoom: { borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
