import { formatCoverage } from "@cropmap/contracts/findings";
import { formatNumber, getGsdQuantity, getHeightQuantity } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { Stat } from "../../../ui/Stat.tsx";
import { MAP_COLORS } from "../../../ui/theme.ts";
import type { OrthomosaicLayer } from "../layers/layer-data.ts";
import type { Viewer } from "../useViewer.ts";
import { Finding } from "./Finding.tsx";
import { LegendNote } from "./LegendNote.tsx";
import { OpacityRow } from "./OpacityRow.tsx";

interface OrthomosaicPanelProps {
  viewer: Viewer;
  layer: OrthomosaicLayer;
}

export function OrthomosaicPanel({ viewer, layer }: OrthomosaicPanelProps): ReactElement {
  const { units } = useSettings();
  const { gsdCm, coveragePct, approximateAreas, isFalseColor } = layer.summary;
  const quality = viewer.product?.stats.quality;
  return (
    <>
      <Finding
        title="Orthomosaic"
        detail={coveragePct === null ? "" : `Covers ${formatCoverage(coveragePct)} of the field`}
      />
      {approximateAreas.length > 0 && (
        <LegendNote
          color={MAP_COLORS.homePoint}
          text="Outlined areas are approximate, placed by GPS alone."
        />
      )}
      <Row isSpread isWrapping style={approximateAreas.length === 0 && styles.stats}>
        <Stat label="Detail" {...getGsdQuantity(gsdCm)} />
        {quality && <Stat label="Photos" value={formatNumber(quality.usedPhotoCount)} />}
        {quality && (
          <Stat
            label="GPS accuracy"
            {...getHeightQuantity(Math.ceil(quality.positionAccuracyM), units)}
          />
        )}
      </Row>
      <OpacityRow viewer={viewer} />
      {isFalseColor && (
        <Banner
          tone="neutral"
          title="Healthy plants show red"
          message="This flight has no color photos, so the map is made from near-infrared."
        />
      )}
    </>
  );
}

// As high as the NDVI histogram, so that the opacity slider stays where it is between the layers.
const styles = StyleSheet.create({ stats: { minHeight: 64, alignContent: "center" } });
