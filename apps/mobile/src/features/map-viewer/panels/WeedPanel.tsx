import { formatShortLength } from "@cropmap/contracts/findings";
import { formatCount, formatPatchArea } from "@cropmap/contracts/formatting";
import { SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import type { WeedLayer } from "../layers/layer-data.ts";
import type { Viewer } from "../useViewer.ts";
import { CoverageNote, Finding, LegendNote, OpacityRow } from "./PanelParts.tsx";
import { TargetList } from "./TargetList.tsx";

export function WeedPanel({ viewer, layer }: { viewer: Viewer; layer: WeedLayer }): ReactElement {
  const { units } = useSettings();
  const { weedCount, patchCount, patchAreaHa, coverage, smallestWeedDiameterCm } = layer.weedMap;
  const patchArea = formatPatchArea(patchAreaHa * SQUARE_METERS_PER_HECTARE, units);
  const patches = formatCount(patchCount, "patch", "patches");
  return (
    <>
      <Finding
        title={weedCount === 0 ? "No weeds in the photos" : formatCount(weedCount, "weed")}
        aside={patchCount === 0 ? "" : `${patches} · ${patchArea}`}
      />
      <CoverageNote coverage={coverage} />
      {layer.targets.length > 0 && <TargetList viewer={viewer} targets={layer.targets} />}
      <OpacityRow viewer={viewer} />
      <LegendNote
        color={MAP_COLORS.weed}
        text={`These photos show weeds from ${formatShortLength(smallestWeedDiameterCm, units)} across. Smaller ones, and those under the crop, are missed.`}
      />
    </>
  );
}
