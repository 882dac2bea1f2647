import type { Bounds } from "@cropmap/geo";
import { downloadPack, listPacks } from "../../src/native/mapbox/offline-packs.ts";

const BOUNDS: Bounds = [-93.63, 41.58, -93.61, 41.6];

/** The library's state for one pack. `status` is null while Mapbox has not stored the pack. */
let mockState: {
  pack?: object;
  status: { percentage: number | null; completedResourceSize: number } | null;
  onProgress?: (pack: null, status: { percentage: number }) => void;
  onError?: (pack: null, error: { message: string }) => void;
};

jest.mock("@rnmapbox/maps", () => ({
  StyleURL: {},
  offlineManager: {
    getPack: async () => mockState.pack,
    getPacks: async () => [mockState.pack],
    deletePack: async () => {},
    unsubscribe() {},
    async createPack(options: object, onProgress: () => void, onError: () => void) {
      const status = async () => mockState.status ?? Promise.reject(new Error("No such region"));
      Object.assign(mockState, { pack: { ...options, status }, onProgress, onError });
    },
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockState = { status: null };
});
afterEach(() => jest.useRealTimers());

async function startDownload() {
  const download = { state: "pending" };
  downloadPack("north-40", BOUNDS).then(
    () => (download.state = "resolved"),
    () => (download.state = "rejected"),
  );
  await jest.advanceTimersByTimeAsync(0);
  return download;
}

test("a download resolves at 100 %", async () => {
  const download = await startDownload();

  mockState.onProgress!(null, { percentage: 100 });
  await jest.advanceTimersByTimeAsync(0);

  expect(download.state).toBe("resolved");
});

test("a download rejects on Mapbox's error event", async () => {
  const download = await startDownload();

  mockState.onError!(null, { message: "Unauthorized" });
  await jest.advanceTimersByTimeAsync(0);

  expect(download.state).toBe("rejected");
});

test.each([
  [100, "resolved"],
  [40, "rejected"],
])("after 60 s without an event, a download at %i %% is %s", async (percentage, expectedState) => {
  const download = await startDownload();
  mockState.status = { percentage, completedResourceSize: 1000 };

  await jest.advanceTimersByTimeAsync(60_000);

  expect(download.state).toBe(expectedState);
});

test.each([
  ["that Mapbox has not stored", null],
  ["whose tiles are not counted yet", { percentage: null, completedResourceSize: 0 }],
])("a pack %s is listed at 0 %%", async (_description, status) => {
  await startDownload();
  mockState.status = status;

  expect(await listPacks()).toEqual([
    { name: "north-40", bounds: BOUNDS, progressPct: 0, byteCount: 0 },
  ]);
});
