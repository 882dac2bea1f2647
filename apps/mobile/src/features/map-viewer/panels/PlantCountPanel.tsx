import {
  formatShortLength,
  getEmergencePct,
  listPopulationClassAreas,
} from "@cropmap/contracts/findings";
import { formatCount, formatNumber, formatPopulation } from "@cropmap/contracts/formatting";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { useColorRamp } from "../../../map/useColorRamp.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import type { PlantCountLayer } from "../layers/layer-data.ts";
import type { Viewer } from "../useViewer.ts";
import { ApproximateBanner } from "./ApproximateBanner.tsx";
import { ClassAreas } from "./ClassAreas.tsx";
import { Finding } from "./Finding.tsx";
import { CoverageNote } from "./LegendNote.tsx";
import { OpacityRow } from "./OpacityRow.tsx";

interface PlantCountPanelProps {
  viewer: Viewer;
  layer: PlantCountLayer;
}

export function PlantCountPanel({ viewer, layer }: PlantCountPanelProps): ReactElement {
  const navigation = useNavigation();
  const { units } = useSettings();
  const ramp = useColorRamp();
  const { field } = viewer;
  const { plantCount } = layer;
  const { coverage, layout, marginPlantsPerAcre } = plantCount;
  const emergencePct = getEmergencePct(plantCount, field.seedingRatePerAcre);
  const rowSpacing = formatShortLength(plantCount.measuredRowSpacingCm, units);
  const editField = (): void => navigation.navigate("FieldEditor", { fieldId: field.id });
  return (
    <>
      <Finding
        title={formatPopulation(plantCount.plantsPerAcre, units)}
        detail={emergencePct === null ? "" : `${formatNumber(emergencePct)}% emerged`}
      />
      {layout === "samples" && <CoverageNote coverage={coverage} />}
      <ClassAreas classes={listPopulationClassAreas(plantCount, ramp, units)} />
      <OpacityRow viewer={viewer} />
      <ApproximateBanner product={viewer.product} />
      {layout === "grid" && <CoverageNote coverage={coverage} />}
      {emergencePct === null && (
        <Banner tone="info" title="Add the seeding rate to see emergence" onPress={editField} />
      )}
      {plantCount.scaleSource === "row_spacing_mismatch" && (
        <Banner
          tone="warning"
          title="Check the field's row spacing"
          message={`The rows in the photos are ${rowSpacing} apart, so the count uses that.`}
          onPress={editField}
        />
      )}
      <ListCard>
        <ListRow title="Plants counted" value={formatNumber(plantCount.plantCount)} />
        {marginPlantsPerAcre !== null && (
          <ListRow
            title="Sampling margin"
            subtitle={`95% confidence, ${formatCount(plantCount.cells.length, "sample")}`}
            value={`± ${formatPopulation(marginPlantsPerAcre, units)}`}
          />
        )}
        <ListRow title="Measured row spacing" value={rowSpacing} />
      </ListCard>
    </>
  );
}
