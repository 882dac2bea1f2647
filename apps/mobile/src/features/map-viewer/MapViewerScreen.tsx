import { getBounds, toLatLng } from "@cropmap/geo";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import type { ScreenProps, StackParams } from "../../app/routes.ts";
import { RecordScreen } from "../../ui/RecordScreen.tsx";
import { useField } from "../fields/useField.ts";
import { useFlights } from "../fields/useFlights.ts";
import { useNotes } from "../notes/note-queries.ts";
import { useViewerSources } from "./layers/useViewerSources.ts";
import { HeadingCone } from "./location/HeadingCone.tsx";
import { LocatedMapScreen } from "./location/LocatedMapScreen.tsx";
import { MapNotices } from "./MapNotices.tsx";
import { ViewerPanel } from "./panels/ViewerPanel.tsx";
import { SelectionCallout } from "./selection/SelectionCallout.tsx";
import { useViewer, type ViewerRecords } from "./useViewer.ts";
import { ViewerControls } from "./ViewerControls.tsx";
import { ViewerFooter } from "./ViewerFooter.tsx";
import { ViewerHeader } from "./ViewerHeader.tsx";

const MAX_COLLAPSED_PANEL_HEIGHT = 246;
const GUIDANCE_PANEL_HEIGHT = 176;
const COLLAPSED_PANEL_SCREEN_RATIO = 0.3;

export function MapViewerScreen({ route: { params } }: ScreenProps<"MapViewer">): ReactElement {
  const fieldQuery = useField(params.fieldId);
  const flightsQuery = useFlights(params.fieldId);
  const notesQuery = useNotes(params.fieldId);
  return (
    <RecordScreen query={fieldQuery} recordName="field">
      {(field) => (
        <RecordScreen query={flightsQuery} recordName="field">
          {(flights) => (
            <RecordScreen query={notesQuery} recordName="field">
              {(notes) => <MapViewer records={{ field, flights, notes }} params={params} />}
            </RecordScreen>
          )}
        </RecordScreen>
      )}
    </RecordScreen>
  );
}

interface MapViewerProps {
  records: ViewerRecords;
  params: StackParams["MapViewer"];
}

function MapViewer({ records, params }: MapViewerProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const openedNote = records.notes.find(({ id }) => id === params.noteId);
  const noteProduct = records.flights
    .flatMap((flight) => flight.products)
    .find(({ id }) => id === openedNote?.productId);
  const viewer = useViewer(records, {
    missionId: noteProduct?.missionId,
    productType: noteProduct?.type,
    ...params,
  });
  const { field, flight, state, actions } = viewer;
  const panelHeight = state.guidance
    ? GUIDANCE_PANEL_HEIGHT * fontScale
    : Math.min(MAX_COLLAPSED_PANEL_HEIGHT, height * COLLAPSED_PANEL_SCREEN_RATIO);
  // A note may lie outside its field.
  const bounds = openedNote
    ? getBounds([openedNote, ...field.boundary.coordinates[0].map(toLatLng)])
    : viewer.bounds;

  return (
    <LocatedMapScreen
      controller={viewer.controller}
      location={viewer.location}
      target={state.guidance?.target ?? null}
      bounds={bounds}
      sources={useViewerSources(viewer)}
      onMapPress={actions.handleMapPress}
      collapsedPanelHeight={flight && panelHeight}
      panelResetKey={state.panelResetKey}
      header={<ViewerHeader viewer={viewer} />}
      notices={<MapNotices viewer={viewer} />}
      controls={<ViewerControls viewer={viewer} />}
      footer={<ViewerFooter viewer={viewer} />}
      overlays={
        <>
          <HeadingCone viewer={viewer} />
          <SelectionCallout viewer={viewer} />
        </>
      }
    >
      <ViewerPanel viewer={viewer} />
    </LocatedMapScreen>
  );
}
