import { createRoot } from "react-dom/client";
import "./main.css";
import { PhoneFrame } from "./PhoneFrame.tsx";
import { getSimulation } from "./simulation.ts";

getSimulation();

createRoot(document.getElementById("root")!).render(
  <>
    <PhoneFrame />
    <aside className="control-panel" aria-label="Simulator controls"></aside>
  </>,
);
