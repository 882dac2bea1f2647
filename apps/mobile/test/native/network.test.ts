import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { createNetwork } from "../../src/native/network.ts";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

test.each([
  { type: "wifi", isConnectionExpensive: false, expectedStatus: "wifi" },
  { type: "ethernet", isConnectionExpensive: false, expectedStatus: "wifi" },
  { type: "wifi", isConnectionExpensive: true, expectedStatus: "cellular" },
  { type: "cellular", isConnectionExpensive: false, expectedStatus: "cellular" },
  { type: "none", isConnectionExpensive: false, expectedStatus: "offline" },
])(
  "type=$type with isConnectionExpensive=$isConnectionExpensive counts as $expectedStatus",
  ({ type, isConnectionExpensive, expectedStatus }) => {
    const network = createNetwork();
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    listener({
      type,
      isConnected: type !== "none",
      details: { isConnectionExpensive },
    } as NetInfoState);

    expect(network.getStatus()).toBe(expectedStatus);
  },
);
