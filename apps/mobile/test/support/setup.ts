import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
setUpTests();
configure({ asyncUtilTimeout: 30_000 });

// The test renderer has no native handles, which the bottom sheet reports at every mount.
const { warn } = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...details);
};
