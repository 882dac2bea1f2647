import type { LatLng } from "@cropmap/geo";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useServices } from "../services/ServicesContext.ts";
import { usePermission } from "../services/usePermission.ts";
import { IconButton } from "../ui/IconButton.tsx";
import { PermissionExplanation } from "../ui/PermissionExplanation.tsx";
import { useToast } from "../ui/Toast.tsx";

interface LocateButtonProps {
  /** Shown when the permission is denied. */
  permissionMessage: string;
  onLocated: (position: LatLng) => void;
}

export function LocateButton({ permissionMessage, onLocated }: LocateButtonProps): ReactElement {
  const { location } = useServices();
  const { requestPermission } = usePermission("location");
  const showToast = useToast();
  const request = useMutation({
    async mutationFn() {
      if (!(await requestPermission())) return "denied";
      onLocated(await location.getCurrentFix());
      return "located";
    },
    onError: () =>
      showToast({
        tone: "warning",
        title: "No GPS position yet",
        message: "Try again in the open.",
      }),
  });
  return (
    <>
      <IconButton
        icon={LocateFixed}
        label="Go to my location"
        isLoading={request.isPending}
        onPress={request.mutate}
      />
      {request.data === "denied" && (
        <PermissionExplanation
          permission="location"
          message={permissionMessage}
          dismissLabel="Not now"
          onDismiss={request.reset}
        />
      )}
    </>
  );
}
