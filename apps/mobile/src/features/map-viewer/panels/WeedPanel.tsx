import { formatShortLength } from "@cropmap/contracts/findings";
import { formatCount, formatPatchArea } from "@cropmap/contracts/formatting";
import { SQUARE_METERS_PER_HECTARE } from "@cropmap/geo";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import type { WeedLayer } from "../layers/layer-data.ts";
import type { Viewer } from "../useViewer.ts";
import { ApproximateBanner } from "./ApproximateBanner.tsx";
import { Finding } from "./Finding.tsx";
import { CoverageNote, LegendNote } from "./LegendNote.tsx";
import { OpacityRow } from "./OpacityRow.tsx";
import { StatusMessage } from "./StatusMessage.tsx";
import { TargetList } from "./TargetList.tsx";

export function WeedPanel({ viewer, layer }: { viewer: Viewer; layer: WeedLayer }): ReactElement {
  const { units } = useSettings();
  const { weedCount, patchCount, patchAreaHa, coverage, smallestWeedDiameterCm } = layer.weedMap;
  const patchArea = formatPatchArea(patchAreaHa * SQUARE_METERS_PER_HECTARE, units);
  const patches = formatCount(patchCount, "patch", "patches");
  const detectionLimit = `Weeds smaller than ${formatShortLength(smallestWeedDiameterCm, units)}, or hidden by the crop, don't show.`;
  if (weedCount === 0) {
    return (
      <>
        <StatusMessage
          icon={Check}
          tone="success"
          title="No weeds found"
          message={detectionLimit}
        />
        <CoverageNote coverage={coverage} />
      </>
    );
  }
  return (
    <>
      <Finding
        title={formatCount(weedCount, "weed")}
        detail={patchCount === 0 ? "No patches" : `${patches} · ${patchArea}`}
      />
      <CoverageNote coverage={coverage} />
      <ApproximateBanner product={viewer.product} />
      {layer.targets.length > 0 && <TargetList viewer={viewer} targets={layer.targets} />}
      <OpacityRow viewer={viewer} />
      <LegendNote color={MAP_COLORS.weed} text={detectionLimit} />
    </>
  );
}
