import "../../src/native/polyfills.ts";
import { AppRegistry, LogBox } from "react-native";
import { name as appName } from "../../app.json";
import { createNativeServices } from "../../src/native/create-native-services.ts";
import { createSimulatedApp } from "./create-simulated-app.tsx";

// A warning's notification covers the tab bar, where Detox taps.
LogBox.ignoreAllLogs();

const SimulatedApp = createSimulatedApp(createNativeServices());

AppRegistry.registerComponent(appName, () => SimulatedApp);
