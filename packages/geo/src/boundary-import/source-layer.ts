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

export function isIsoXmlPath(path: string): boolean {
  return /TASKDATA\.XML$/i.test(path);
}

export function createIsoXmlError(fileName: string): BoundaryFileError {
  return new BoundaryFileError(
    `${fileName} holds ISOXML task data. Export the boundaries as a shapefile or KML instead.`,
  );
}
