import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
setUpTests();
configure({ asyncUtilTimeout: 30_000 });

// React Query cannot cancel the delay before a retry, which would keep Jest's worker from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMillis) => setTimeout(callback, delayMillis).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMillis) => setInterval(callback, delayMillis),
  clearInterval: (timer) => clearInterval(timer),
});

// The test renderer has no native handles, which the bottom sheet reports at every mount.
const { warn } = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...details);
};

// The app's queries, queues and timers really run, so state also changes between a test's steps.
// React must schedule those updates as on a phone; Testing Library still wraps each event in act().
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
