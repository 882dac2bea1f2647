export interface ByteRange {
  offset: number;
  /** May extend past the end of the file. */
  length: number;
}

/** A read-only file outside the app's data directory, as a picker returns it. */
export interface ExternalFile {
  uri: string;
  name: string;
  byteCount: number;
}

/**
 * Every `path` is relative to the app's data directory, whose absolute path changes when iOS
 * updates the app. Writing creates missing parent directories and replaces an existing file.
 */
export interface FileSystem {
  hasFile: (path: string) => Promise<boolean>;
  /** Size of a file, or of a directory's files at any depth. 0 if `path` does not exist. */
  getByteCount: (path: string) => Promise<number>;
  getFreeByteCount: () => Promise<number>;
  readBytes: (path: string, range?: ByteRange) => Promise<Uint8Array>;
  readText: (path: string) => Promise<string>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file, or a directory recursively. Succeeds if `path` does not exist. */
  deletePath: (path: string) => Promise<void>;
  /** Lower-case hexadecimal digest, streamed by native code. */
  computeSha256: (path: string) => Promise<string>;
  readExternalBytes: (file: ExternalFile, range?: ByteRange) => Promise<Uint8Array>;
  copyExternalFile: (file: ExternalFile, destinationPath: string) => Promise<void>;
  /** The form that native modules take. Never store it. */
  getAbsolutePath: (path: string) => string;
  /** A URI that `<Image>` can load. */
  getImageUri: (path: string) => Promise<string>;
  /** A URL template that the map can load, for a path with `{z}`, `{x}` and `{y}` placeholders. */
  getTileUrlTemplate: (pathTemplate: string) => string;
}
