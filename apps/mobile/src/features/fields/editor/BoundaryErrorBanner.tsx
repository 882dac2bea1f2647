import { BOUNDARY_ERROR_MESSAGES, type BoundaryError } from "@cropmap/geo";
import type { ReactElement } from "react";
import { Banner } from "../../../ui/Banner.tsx";

const ADVICE: Partial<Record<BoundaryError, string>> = {
  too_few_vertices: "Tap the map to add them.",
  self_intersection: "Drag a corner, or undo the last change.",
  hole_outside: "Undo, or remove the hole's corners.",
  area_too_small: "Drag the corners farther apart.",
};

export function BoundaryErrorBanner({ error }: { error: BoundaryError }): ReactElement {
  return <Banner tone="danger" title={BOUNDARY_ERROR_MESSAGES[error]} message={ADVICE[error]} />;
}
