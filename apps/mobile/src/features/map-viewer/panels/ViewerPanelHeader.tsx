import type { ProductType } from "@cropmap/contracts/product";
import type { ReactElement } from "react";
import { SegmentedControl } from "../../../ui/SegmentedControl.tsx";
import { Column } from "../../../ui/Stack.tsx";
import type { Flight } from "../../fields/useFlights.ts";
import { GuidancePanel } from "../location/GuidancePanel.tsx";
import type { Viewer } from "../useViewer.ts";

function listLayerOptions({ products }: Flight): { value: ProductType; label: string }[] {
  const indexProduct = products.find(({ type }) => type === "ndvi");
  return [
    { value: "orthomosaic", label: "Photo" },
    { value: "ndvi", label: indexProduct?.stats.vegetationIndex === "vari" ? "Greenness" : "NDVI" },
    { value: "plant_count", label: "Plants" },
    { value: "weeds", label: "Weeds" },
  ];
}

interface ViewerPanelHeaderProps {
  viewer: Viewer;
  flight: Flight;
}

export function ViewerPanelHeader({ viewer, flight }: ViewerPanelHeaderProps): ReactElement {
  const { productType, location, state, actions } = viewer;
  return (
    <Column gap={12}>
      <SegmentedControl
        label="Map layer"
        options={listLayerOptions(flight)}
        value={productType}
        onChange={actions.showLayer}
      />
      {state.guidance && (
        <GuidancePanel
          guidance={state.guidance}
          location={location}
          onStop={actions.stopGuidance}
        />
      )}
    </Column>
  );
}
