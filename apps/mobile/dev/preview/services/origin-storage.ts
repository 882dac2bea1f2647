// The preview's files live in the browser's origin private file system.

async function openParentDirectory(
  path: string,
  options: { create: boolean },
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const segments = ["files", ...path.split("/").filter(Boolean)];
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments.slice(0, -1))
    directory = await directory.getDirectoryHandle(segment, options);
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
