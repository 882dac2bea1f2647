import { createWakeLock } from "../../src/native/wake-lock.ts";

let mockIsScreenKeptOn = false;

jest.mock("@sayem314/react-native-keep-awake", () => ({
  activateKeepAwake: () => (mockIsScreenKeptOn = true),
  deactivateKeepAwake: () => (mockIsScreenKeptOn = false),
}));

test("releasing the last lock lets the screen turn off", () => {
  const releaseLock = createWakeLock().acquireLock();

  releaseLock();

  expect(mockIsScreenKeptOn).toBe(false);
});

test("releasing one lock twice does not release another", () => {
  const wakeLock = createWakeLock();
  wakeLock.acquireLock();
  const releaseLock = wakeLock.acquireLock();

  releaseLock();
  releaseLock();

  expect(mockIsScreenKeptOn).toBe(true);
});
