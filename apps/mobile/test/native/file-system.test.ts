import { createFileSystem } from "../../src/native/file-system.ts";

const mockFiles: Record<string, Buffer> = {
  "/documents/data/flight/a.jpg": Buffer.from([1, 2, 3, 4]),
  "/documents/data/flight/bands/b.tif": Buffer.from([5, 6]),
  "/card/DJI 001/c.jpg": Buffer.from([7, 8, 9]),
};

jest.mock("@dr.pogodin/react-native-fs", () => {
  const listChildNames = (path: string) =>
    Object.keys(mockFiles)
      .filter((filePath) => filePath.startsWith(`${path}/`))
      .map((filePath) => filePath.slice(path.length + 1).split("/")[0]);
  const describePath = (path: string) => ({
    path,
    name: path.split("/").at(-1),
    size: mockFiles[path]?.length,
    isDirectory: () => !mockFiles[path],
  });
  return {
    DocumentDirectoryPath: "/documents",
    mkdir: async () => {},
    exists: async (path: string) => path in mockFiles || listChildNames(path).length > 0,
    stat: async (path: string) => describePath(path),
    readDir: async (path: string) =>
      listChildNames(path).map((name) => describePath(`${path}/${name}`)),
    // Like the library on Android, this throws at the end of the file.
    async read(path: string, length: number, offset: number) {
      if (offset >= mockFiles[path].length) throw new RangeError(`No byte at offset=${offset}`);
      return mockFiles[path].toString("base64", offset, offset + length);
    },
  };
});

const fileSystem = createFileSystem();

test.each([
  ["a file", "flight/a.jpg", 4],
  ["a directory with a subdirectory", "flight", 6],
  ["a missing path", "missing", 0],
])("counts the bytes of %s", async (_description, path, expectedByteCount) => {
  expect(await fileSystem.getByteCount(path)).toBe(expectedByteCount);
});

test.each([
  ["extends past", 2, [3, 4]],
  ["starts at", 4, []],
])("reads a range that %s the end of the file", async (_description, offset, expectedBytes) => {
  const bytes = await fileSystem.readBytes("flight/a.jpg", { offset, length: 10 });

  expect([...bytes]).toEqual(expectedBytes);
});

test("reads an external file by its percent-encoded URI", async () => {
  const file = { uri: "file:///card/DJI%20001/c.jpg", name: "c.jpg", byteCount: 3 };

  const bytes = await fileSystem.readExternalBytes(file, { offset: 0, length: 3 });

  expect([...bytes]).toEqual([7, 8, 9]);
});

test("an image URI percent-encodes the file name", async () => {
  expect(await fileSystem.getImageUri("Field #2.png")).toBe(
    "file:///documents/data/Field%20%232.png",
  );
});

test("a tile URL template keeps its placeholders unencoded", () => {
  expect(fileSystem.getTileUrlTemplate("{z}/{x}/{y}")).toBe("file:///documents/data/{z}/{x}/{y}");
});
