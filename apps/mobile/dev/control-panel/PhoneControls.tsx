import { type ReactElement, useSyncExternalStore } from "react";
import type { Permission } from "../../src/services/permissions.ts";
import { ListCard } from "../../src/ui/Card.tsx";
import { SegmentedControl } from "../../src/ui/SegmentedControl.tsx";
import { SwitchRow } from "../../src/ui/SwitchRow.tsx";
import type { SimulatedDevice } from "../simulated-device/simulated-device.ts";

const NETWORK_OPTIONS = [
  { value: "wifi", label: "Wi-Fi" },
  { value: "cellular", label: "Cellular" },
  { value: "offline", label: "Offline" },
] as const;

const PERMISSIONS: Permission[] = ["location", "camera", "photos"];

export function PhoneControls({ device }: { device: SimulatedDevice }): ReactElement {
  const conditions = useSyncExternalStore(device.subscribeToConditions, device.getConditions);
  return (
    <>
      <SegmentedControl
        label="Network"
        options={NETWORK_OPTIONS}
        value={conditions.networkStatus}
        onChange={(networkStatus) => device.setConditions({ networkStatus })}
      />
      <ListCard>
        {PERMISSIONS.map((permission) => (
          <SwitchRow
            key={permission}
            title={`Deny ${permission} access`}
            isOn={conditions.permissions[permission] === "denied"}
            onChange={(isDenied) =>
              device.setPermission(permission, isDenied ? "denied" : "granted")
            }
          />
        ))}
        <SwitchRow
          title="Refuse the map token"
          isOn={conditions.isBasemapRefused}
          onChange={(isBasemapRefused) => device.setConditions({ isBasemapRefused })}
        />
      </ListCard>
    </>
  );
}
