import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { name as appName } from "../../app.json";
import { createNativeServices } from "../../src/native/create-native-services.ts";
import { createSimulatedApp } from "./create-simulated-app.tsx";

const SimulatedApp = createSimulatedApp(createNativeServices());

AppRegistry.registerComponent(appName, () => SimulatedApp);
