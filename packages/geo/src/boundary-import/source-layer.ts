/** A feature as its file states it. `geometry` is unvalidated GeoJSON. */
export interface SourceFeature {
  properties?: Record<string, unknown> | null;
  geometry?: unknown;
}

export interface SourceLayer {
  fileName: string;
  features: SourceFeature[];
  /** WKT or a PROJ string. Null for WGS 84 longitude and latitude. */
  projection: string | null;
}

export interface BoundaryFile {
  name: string;
  bytes: Uint8Array;
}

/** The whole file is unusable. `message` is shown to the user. */
export class BoundaryFileError extends Error {
  override name = "BoundaryFileError";
}

export function getExtension(path: string): string {
  return /\.([^./]+)$/.exec(path)?.[1].toLowerCase() ?? "";
}

export function removeExtension(path: string): string {
  return path.replace(/\.[^./]+$/, "");
}
