import "./src/native/polyfills.ts";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import { App } from "./src/app/App.tsx";
import { createNativeServices } from "./src/native/create-native-services.ts";

const services = createNativeServices();

function PhoneApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
