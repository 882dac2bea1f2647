import { focusManager } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { App } from "../../src/app/App.tsx";
import "./phone.css";
import { createPreviewServices } from "./services/create-preview-services.ts";
import { getSimulation } from "./simulation.ts";

const root = createRoot(document.getElementById("root")!);
const simulation = getSimulation();

// On a phone, permissions change in the system settings, and the app then regains the foreground.
let { permissions } = simulation.device.getConditions();
simulation.device.subscribeToConditions(() => {
  const previousPermissions = permissions;
  ({ permissions } = simulation.device.getConditions());
  if (permissions !== previousPermissions) focusManager.onFocus();
});

// A browser scrolls a clipping view to reveal a focused child, which displaces a bottom sheet.
document.addEventListener(
  "scroll",
  ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === "hidden")
      target.scrollTop = 0;
  },
  { capture: true },
);

try {
  root.render(<App services={await createPreviewServices(simulation)} />);
} catch (error) {
  console.error(error);
  root.render(
    <p className="startup-error">
      The preview could not open its database. Close its other tab, or use a private window as a
      second device.
    </p>,
  );
}
