import { createRoot } from "react-dom/client";
import { Card } from "../../src/ui/Card.tsx";
import { ControlPanel } from "../control-panel/ControlPanel.tsx";
import "./main.css";
import { PhoneFrame } from "./PhoneFrame.tsx";
import { getSimulation } from "./simulation.ts";

const { serverUrl, device, droneSimulator } = getSimulation();

createRoot(document.getElementById("root")!).render(
  <>
    <PhoneFrame />
    <aside className="control-panel" aria-label="Simulator controls">
      <Card>
        <ControlPanel serverUrl={serverUrl} device={device} droneSimulator={droneSimulator} />
      </Card>
    </aside>
  </>,
);
