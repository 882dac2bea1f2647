import { listIndexClassAreas } from "@cropmap/contracts/findings";
import { formatPatchArea } from "@cropmap/contracts/formatting";
import {
  calculateAreaBelowM2,
  getScaleRange,
  type IndexScale,
} from "@cropmap/contracts/index-legend";
import { type ReactElement, useMemo } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { useColorRamp } from "../../../map/useColorRamp.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { SegmentedControl } from "../../../ui/SegmentedControl.tsx";
import type { IndexLayer } from "../layers/layer-data.ts";
import type { Viewer } from "../useViewer.ts";
import { ApproximateBanner } from "./ApproximateBanner.tsx";
import { ClassAreas } from "./ClassAreas.tsx";
import { IndexHistogram } from "./IndexHistogram.tsx";
import { Finding } from "./Finding.tsx";
import { OpacityRow } from "./OpacityRow.tsx";
import { TargetList } from "./TargetList.tsx";

const SCALE_OPTIONS = [
  { value: "field", label: "Stretch to field" },
  { value: "fixed", label: "Fixed scale" },
] as const;

const SCALE_HINTS: Record<IndexScale, string> = {
  fixed: "A color means the same value on every map.",
  field: "The colors span this flight's values, which brings out small differences.",
};

export function IndexPanel({ viewer, layer }: { viewer: Viewer; layer: IndexLayer }): ReactElement {
  const { units } = useSettings();
  const ramp = useColorRamp();
  const { scale } = viewer.state;
  const { summary, targets } = layer;
  const { statistics, lowZoneThreshold, vegetationIndex } = summary;
  const indexStyle = useMemo(
    () => ({ ramp, range: getScaleRange(summary, scale) }),
    [ramp, summary, scale],
  );
  const lowArea = formatPatchArea(calculateAreaBelowM2(statistics, lowZoneThreshold), units);
  return (
    <>
      <Finding
        title={`${vegetationIndex === "vari" ? "Mean VARI" : "Mean"} ${statistics.mean.toFixed(2)}`}
        detail={`${lowArea} below ${lowZoneThreshold.toFixed(2)}`}
      />
      <IndexHistogram statistics={statistics} indexStyle={indexStyle} />
      <OpacityRow viewer={viewer} />
      <ApproximateBanner product={viewer.product} />
      <SegmentedControl
        label="Color scale"
        options={SCALE_OPTIONS}
        value={scale}
        onChange={viewer.actions.setScale}
      />
      <AppText variant="caption" color="textSecondary">
        {SCALE_HINTS[scale]}
      </AppText>
      <ClassAreas classes={listIndexClassAreas(statistics, indexStyle)} />
      {vegetationIndex === "vari" && (
        <Banner
          tone="neutral"
          title="Greenness (VARI)"
          message="Made from ordinary color photos. It shows differences within this flight. NDVI needs a multispectral camera."
        />
      )}
      {targets.length > 0 ? (
        <>
          <AppText role="heading" variant="heading">
            Low zones, largest first
          </AppText>
          <TargetList viewer={viewer} targets={targets} />
        </>
      ) : (
        <Banner
          tone="success"
          title="No low zones"
          message="No sizable part of the field is clearly weaker than the rest."
        />
      )}
    </>
  );
}
