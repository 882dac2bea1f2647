import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

/** Runs the rest of the test as Android. The returned function presses the back button. */
export function simulateAndroidBack() {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].findLast((listener) => listener()));
}
