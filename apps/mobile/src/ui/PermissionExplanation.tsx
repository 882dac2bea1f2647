import type { LucideIcon } from "lucide-react-native";
import CameraOff from "lucide-react-native/icons/camera-off";
import ImageOff from "lucide-react-native/icons/image-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Permission } from "../services/permissions.ts";
import { useServices } from "../services/ServicesContext.ts";
import { AppText } from "./AppText.tsx";
import { Button } from "./Button.tsx";
import { IconIllustration, MIN_ILLUSTRATED_HEIGHTS } from "./EmptyState.tsx";
import { ModalSheet } from "./ModalSheet.tsx";

const PERMISSION_HEADINGS: Record<Permission, { title: string; icon: LucideIcon }> = {
  location: { title: "Location is turned off", icon: MapPinOff },
  camera: { title: "Camera access is off", icon: CameraOff },
  photos: { title: "Photo access is off", icon: ImageOff },
  mediaLocation: { title: "Photo locations are hidden", icon: MapPinOff },
};

interface PermissionExplanationProps {
  permission: Permission;
  /** What the permission is for on this screen, and what works without it. */
  message: string;
  dismissLabel: string;
  onDismiss: () => void;
}

export function PermissionExplanation({
  permission,
  message,
  dismissLabel,
  onDismiss,
}: PermissionExplanationProps): ReactElement {
  const { permissions } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const { title, icon } = PERMISSION_HEADINGS[permission];
  return (
    <ModalSheet
      title={title}
      onClose={onDismiss}
      footer={
        <>
          <Button label="Open settings" icon={Settings} onPress={permissions.openSettings} />
          <Button variant="secondary" label={dismissLabel} onPress={onDismiss} />
        </>
      }
    >
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHTS.portrait && (
        <View aria-hidden style={styles.illustration}>
          <IconIllustration icon={icon} tone="warning" />
        </View>
      )}
      <AppText color="textSecondary">{message}</AppText>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: "center", paddingVertical: 12 } });
