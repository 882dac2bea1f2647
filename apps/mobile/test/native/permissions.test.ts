import { createPermissions } from "../../src/native/permissions.ts";

let mockSystemStatus = "denied";

jest.mock("react-native-permissions", () => {
  const getStatuses = async (names: string[]) =>
    Object.fromEntries(names.map((name) => [name, mockSystemStatus]));
  return {
    ...jest.requireActual("react-native-permissions/mock"),
    checkMultiple: getStatuses,
    requestMultiple: getStatuses,
  };
});

async function createRefusedPermissions() {
  const permissions = createPermissions();
  mockSystemStatus = "denied";
  await permissions.requestPermission("location");
  return permissions;
}

test.each([
  ["granted", "granted"],
  ["limited", "granted"],
  ["denied", "undetermined"],
  ["blocked", "denied"],
  ["unavailable", "denied"],
])("the library's status %s is reported as %s", async (systemStatus, expectedStatus) => {
  mockSystemStatus = systemStatus;

  expect(await createPermissions().getStatus("location")).toBe(expectedStatus);
});

test("a refused permission stays denied, although the system would allow another request", async () => {
  const permissions = await createRefusedPermissions();

  expect(await permissions.getStatus("location")).toBe("denied");
});

test("a grant in the system settings overrides an earlier refusal", async () => {
  const permissions = await createRefusedPermissions();

  mockSystemStatus = "granted";

  expect(await permissions.getStatus("location")).toBe("granted");
});

test("a permission that the platform does not have counts as granted", async () => {
  mockSystemStatus = "blocked";

  expect(await createPermissions().requestPermission("mediaLocation")).toBe("granted");
});
