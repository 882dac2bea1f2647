// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Ambient declarations cannot be imported.
/// <reference path="./untyped-modules.d.ts" />
export * from "./import-boundaries.ts";
export { BoundaryFileError } from "./source-layer.ts";
