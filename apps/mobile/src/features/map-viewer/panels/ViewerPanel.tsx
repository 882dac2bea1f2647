import { formatNumber } from "@cropmap/contracts/formatting";
import type { ProductType } from "@cropmap/contracts/product";
import { useNavigation } from "@react-navigation/native";
import Layers from "lucide-react-native/icons/layers";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { SegmentedControl } from "../../../ui/SegmentedControl.tsx";
import { Row } from "../../../ui/Stack.tsx";
import type { Flight } from "../../fields/useFlights.ts";
import { OfflineBadge } from "../../offline-maps/OfflineBadge.tsx";
import { GuidancePanel } from "../location/GuidancePanel.tsx";
import type { Viewer } from "../useViewer.ts";
import { IndexPanel } from "./IndexPanel.tsx";
import { LayerStatus, StatusMessage } from "./LayerStatus.tsx";
import { OrthomosaicPanel } from "./OrthomosaicPanel.tsx";
import { PlantCountPanel } from "./PlantCountPanel.tsx";
import { WeedPanel } from "./WeedPanel.tsx";

function listLayerOptions({ products }: Flight): { value: ProductType; label: string }[] {
  const indexProduct = products.find(({ type }) => type === "ndvi");
  return [
    { value: "orthomosaic", label: "Photo" },
    { value: "ndvi", label: indexProduct?.stats.vegetationIndex === "vari" ? "Greenness" : "NDVI" },
    { value: "plant_count", label: "Plants" },
    { value: "weeds", label: "Weeds" },
  ];
}

function LayerPanel({ viewer, flight }: { viewer: Viewer; flight: Flight }): ReactElement {
  const { layer } = viewer;
  switch (layer?.type) {
    case "orthomosaic":
      return <OrthomosaicPanel viewer={viewer} layer={layer} />;
    case "ndvi":
      return <IndexPanel viewer={viewer} layer={layer} />;
    case "plant_count":
      return <PlantCountPanel viewer={viewer} layer={layer} />;
    case "weeds":
      return <WeedPanel viewer={viewer} layer={layer} />;
    case undefined:
      return <LayerStatus viewer={viewer} flight={flight} />;
  }
}

export function ViewerPanel({ viewer }: { viewer: Viewer }): ReactElement {
  const navigation = useNavigation();
  const { field, flight, notes, productType, location, state, actions } = viewer;
  if (!flight) {
    return (
      <StatusMessage
        icon={Layers}
        tone="success"
        title="No maps yet"
        message="They appear here after a flight. You can already walk the field and add notes."
      />
    );
  }
  return (
    <>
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
      <LayerPanel viewer={viewer} flight={flight} />
      <ListCard>
        <ListRow
          icon={NotebookPen}
          title="Scout notes"
          value={formatNumber(notes.length)}
          onPress={() => navigation.navigate("FieldNotes", { fieldId: field.id })}
        />
      </ListCard>
      <Row>
        <OfflineBadge flight={flight} />
      </Row>
    </>
  );
}
