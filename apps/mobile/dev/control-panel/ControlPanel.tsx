import type { ReactElement } from "react";
import { Column } from "../../src/ui/Stack.tsx";
import type { DroneSimulator } from "../drone-simulator/drone-simulator.ts";
import { Mailbox } from "../mailbox/Mailbox.tsx";
import type { SimulatedDevice } from "../simulated-device/simulated-device.ts";
import { DroneControls } from "./DroneControls.tsx";
import { PanelSection } from "./PanelSection.tsx";
import { PhoneControls } from "./PhoneControls.tsx";
import { PositionControls } from "./PositionControls.tsx";

export interface ControlPanelProps {
  serverUrl: string;
  device: SimulatedDevice;
  droneSimulator: DroneSimulator;
}

export function ControlPanel({
  serverUrl,
  device,
  droneSimulator,
}: ControlPanelProps): ReactElement {
  return (
    <Column gap={24}>
      <PanelSection title="Mailbox">
        <Mailbox serverUrl={serverUrl} />
      </PanelSection>
      <PanelSection title="Simulated drone">
        <DroneControls droneSimulator={droneSimulator} />
      </PanelSection>
      <PanelSection title="Phone">
        <PhoneControls device={device} />
      </PanelSection>
      <PanelSection title="Your position">
        <PositionControls device={device} />
      </PanelSection>
    </Column>
  );
}
