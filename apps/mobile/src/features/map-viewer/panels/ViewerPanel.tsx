import { formatNumber } from "@cropmap/contracts/formatting";
import { useNavigation } from "@react-navigation/native";
import Layers from "lucide-react-native/icons/layers";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import type { Flight } from "../../fields/useFlights.ts";
import { hasMap } from "../../offline-maps/offline-store.ts";
import { OfflineRow } from "../../offline-maps/OfflineRow.tsx";
import type { Viewer } from "../useViewer.ts";
import { IndexPanel } from "./IndexPanel.tsx";
import { LayerStatus } from "./LayerStatus.tsx";
import { OrthomosaicPanel } from "./OrthomosaicPanel.tsx";
import { PlantCountPanel } from "./PlantCountPanel.tsx";
import { StatusMessage } from "./StatusMessage.tsx";
import { WeedPanel } from "./WeedPanel.tsx";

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
  const { field, flight, notes, actions } = viewer;
  if (viewer.state.isPlacingNote) {
    return (
      <StatusMessage
        icon={MapPinPlus}
        tone="info"
        title="Where is it?"
        message="Tap the map where the note belongs."
      />
    );
  }
  return (
    <>
      {flight ? (
        <LayerPanel viewer={viewer} flight={flight} />
      ) : (
        <StatusMessage
          icon={Layers}
          tone="success"
          title="No maps yet"
          message="They appear here after a flight. You can already walk the field and add notes."
        />
      )}
      <ListCard>
        <ListRow
          icon={NotebookPen}
          title="Scout notes"
          value={formatNumber(notes.length)}
          onPress={() => navigation.navigate("FieldNotes", { fieldId: field.id })}
        />
        {flight?.products.some(hasMap) && (
          <OfflineRow flight={flight} onPress={() => actions.openSheet("offline")} />
        )}
      </ListCard>
    </>
  );
}
