import { createFileTransfer } from "../../src/native/file-transfer.ts";
import type { Transfer, TransferProgress } from "../../src/native/NativeFileTransfer.ts";

const mockListeners = new Set<(progress: TransferProgress) => void>();
const mockUploads = new Map<string, { length: number; reject: (error: Error) => void }>();

jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/documents",
  stat: async () => ({ size: 1000 }),
}));

// An upload of this stand-in ends only when it is cancelled.
jest.mock("../../src/native/NativeFileTransfer.ts", () => ({
  uploadFile: ({ id }: Transfer, _method: string, _offset: number, length: number) =>
    new Promise((_resolve, reject) => mockUploads.set(id, { length, reject })),
  cancelTransfer: (id: string) => mockUploads.get(id)?.reject(new Error("Cancelled")),
  onProgress(listener: () => void) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

const fileTransfer = createFileTransfer();

beforeEach(() => {
  jest.useFakeTimers();
  mockUploads.clear();
});
afterEach(() => jest.useRealTimers());

async function startUpload(overrides = {}) {
  const upload = { isRejected: false };
  fileTransfer
    .uploadFile({
      method: "PUT",
      url: "https://example.com",
      headers: {},
      path: "a.jpg",
      ...overrides,
    })
    .catch(() => (upload.isRejected = true));
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

function emitProgress(id: string) {
  for (const listener of mockListeners) listener({ id, byteCount: 10 });
}

test("an upload is rejected after 60 s without progress", async () => {
  const upload = await startUpload();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(upload.isRejected).toBe(true);
});

test("progress restarts the stall timeout", async () => {
  const upload = await startUpload();

  await jest.advanceTimersByTimeAsync(50_000);
  emitProgress([...mockUploads.keys()][0]);
  await jest.advanceTimersByTimeAsync(50_000);

  expect(upload.isRejected).toBe(false);
});

test("another transfer's progress does not restart the stall timeout", async () => {
  const upload = await startUpload();

  await jest.advanceTimersByTimeAsync(50_000);
  emitProgress("other-id");
  await jest.advanceTimersByTimeAsync(10_000);

  expect(upload.isRejected).toBe(true);
});

test("aborting the signal rejects the upload", async () => {
  const controller = new AbortController();
  const upload = await startUpload({ signal: controller.signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.isRejected).toBe(true);
});

test("a range that extends past the end of the file is shortened", async () => {
  await startUpload({ range: { offset: 900, length: 500 } });

  expect([...mockUploads.values()]).toMatchObject([{ length: 100 }]);
});
