// The preview's files live in the browser's origin private file system.

/** Opening a directory is a round trip to the browser process, and a tile lies 11 levels deep. */
const directoriesByPath = new Map<string, FileSystemDirectoryHandle>();

async function openDirectory(
  segments: string[],
  options: { create: boolean },
): Promise<FileSystemDirectoryHandle> {
  if (segments.length === 0) return navigator.storage.getDirectory();
  const cachedDirectory = directoriesByPath.get(segments.join("/"));
  if (cachedDirectory) return cachedDirectory;
  const parent = await openDirectory(segments.slice(0, -1), options);
  const directory = await parent.getDirectoryHandle(segments[segments.length - 1], options);
  directoriesByPath.set(segments.join("/"), directory);
  return directory;
}

async function openParentDirectory(
  path: string,
  options: { create: boolean },
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const segments = ["files", ...path.split("/").filter(Boolean)];
  const directory = await openDirectory(segments.slice(0, -1), options);
  return { directory, name: segments[segments.length - 1] };
}

function ignoreNotFound(error: DOMException): null {
  if (error.name === "NotFoundError") return null;
  throw error;
}

export async function readStoredFile(path: string): Promise<File> {
  const { directory, name } = await openParentDirectory(path, { create: false });
  return (await directory.getFileHandle(name)).getFile();
}

export async function writeStoredFile(path: string, content: Blob): Promise<void> {
  const { directory, name } = await openParentDirectory(path, { create: true });
  const handle = await directory.getFileHandle(name, { create: true });
  const writable = await handle.createWritable();
  await writable.write(content);
  await writable.close();
}

export async function deleteStoredEntry(path: string): Promise<void> {
  const parent = await openParentDirectory(path, { create: false }).catch(ignoreNotFound);
  await parent?.directory.removeEntry(parent.name, { recursive: true }).catch(ignoreNotFound);
  directoriesByPath.clear();
}

export type StoredEntry = FileSystemFileHandle | FileSystemDirectoryHandle;

export async function findStoredEntry(path: string): Promise<StoredEntry | null> {
  const parent = await openParentDirectory(path, { create: false }).catch(ignoreNotFound);
  if (!parent) return null;
  const { directory, name } = parent;
  return directory
    .getFileHandle(name)
    .catch((error: DOMException) =>
      error.name === "TypeMismatchError"
        ? directory.getDirectoryHandle(name)
        : ignoreNotFound(error),
    );
}

export async function measureStoredEntry(entry: StoredEntry): Promise<number> {
  if (entry.kind === "file") return (await entry.getFile()).size;
  let byteCount = 0;
  for await (const child of entry.values()) byteCount += await measureStoredEntry(child);
  return byteCount;
}
