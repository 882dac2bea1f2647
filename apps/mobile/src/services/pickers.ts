import type { ExternalFile } from "./file-system.ts";

/** Each picker resolves with null when the user cancels. */
export interface Pickers {
  pickFile: () => Promise<ExternalFile | null>;
  /** The files of a directory or memory card, at any depth. */
  pickDirectory: () => Promise<ExternalFile[] | null>;
  /** A JPEG of at most 2048 px on its longer side. */
  pickPhoto: (source: "camera" | "library") => Promise<ExternalFile | null>;
}
