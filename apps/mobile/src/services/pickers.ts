import type { ExternalFile } from "./file-system.ts";

/** Each picker resolves with null when the user cancels. */
export interface Pickers {
  pickFile: () => Promise<ExternalFile | null>;
  /** The files of a directory or memory card, at any depth. */
  pickDirectory: () => Promise<ExternalFile[] | null>;
  /** At most 2048 px on its longer side. A PNG or GIF may keep its format; others become JPEG. */
  pickPhoto: (source: "camera" | "library") => Promise<ExternalFile | null>;
}
