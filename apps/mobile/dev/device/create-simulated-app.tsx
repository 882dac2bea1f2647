import type { ComponentType, ReactElement } from "react";
import { App } from "../../src/app/App.tsx";
import type { Services } from "../../src/services/services.ts";
import { startDemoDrone } from "../drone-simulator/demo-drone.ts";
import { createSimulatedDevice } from "../simulated-device/simulated-device.ts";
import { createSimulatedServices } from "../simulated-device/simulated-services.ts";
import { ControlPanelHost } from "./ControlPanelHost.tsx";

/** The app on a phone's own services, with a simulated drone, position, network and permissions. */
export function createSimulatedApp(nativeServices: Services): ComponentType {
  const { serverUrl, fileSystem } = nativeServices;
  const device = createSimulatedDevice();
  const droneSimulator = startDemoDrone({ serverUrl, device, fileSystem });
  const services = {
    ...nativeServices,
    ...createSimulatedServices(device, nativeServices),
    djiSdk: droneSimulator.connectSdk(),
  };

  return function SimulatedApp(): ReactElement {
    return (
      <ControlPanelHost serverUrl={serverUrl} device={device} droneSimulator={droneSimulator}>
        <App services={services} />
      </ControlPanelHost>
    );
  };
}
