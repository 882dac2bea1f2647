import { getBounds, toLatLng } from "@cropmap/geo";
import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import type { ScreenProps, StackParams } from "../../app/routes.ts";
import { useAndroidBack } from "../../map/useAndroidBack.ts";
import { RecordScreen } from "../../ui/RecordScreen.tsx";
import { useField } from "../fields/useField.ts";
import { useFlights } from "../fields/useFlights.ts";
import { useNotes } from "../notes/note-queries.ts";
import { useViewerSources } from "./layers/useViewerSources.ts";
import { MAX_GUIDANCE_FONT_SCALE } from "./location/GuidancePanel.tsx";
import { HeadingCone } from "./location/HeadingCone.tsx";
import { LocatedMapScreen } from "./location/LocatedMapScreen.tsx";
import { MapNotices } from "./MapNotices.tsx";
import { ViewerPanel } from "./panels/ViewerPanel.tsx";
import { ViewerPanelHeader } from "./panels/ViewerPanelHeader.tsx";
import { SelectionCallout } from "./selection/SelectionCallout.tsx";
import { useViewer, type ViewerRecords } from "./useViewer.ts";
import { ViewerControls } from "./ViewerControls.tsx";
import { ViewerFooter } from "./ViewerFooter.tsx";
import { ViewerHeader } from "./ViewerHeader.tsx";
import { ViewerSheet } from "./ViewerSheet.tsx";

const MAX_COLLAPSED_PANEL_HEIGHT = 246;
const GUIDANCE_PANEL_HEIGHT = { fixed: 100, text: 76 };
const COLLAPSED_PANEL_SCREEN_RATIO = 0.315;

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
  const viewer = useViewer(records, params);
  const { field, state, actions } = viewer;
  // During note placement the panel has only the instruction.
  const panelFlight = state.isPlacingNote ? undefined : viewer.flight;
  const panelHeight = state.guidance
    ? GUIDANCE_PANEL_HEIGHT.fixed +
      GUIDANCE_PANEL_HEIGHT.text * clamp(fontScale, 1, MAX_GUIDANCE_FONT_SCALE)
    : Math.min(MAX_COLLAPSED_PANEL_HEIGHT, height * COLLAPSED_PANEL_SCREEN_RATIO);
  // A note may lie outside its field.
  const bounds = openedNote
    ? getBounds([openedNote, ...field.boundary.coordinates[0].map(toLatLng)])
    : viewer.bounds;
  useAndroidBack(
    state.isPlacingNote || state.guidance !== null,
    state.isPlacingNote ? actions.cancelNotePlacement : actions.stopGuidance,
  );

  return (
    <>
      <LocatedMapScreen
        controller={viewer.controller}
        location={viewer.location}
        target={state.guidance?.target ?? null}
        bounds={bounds}
        sources={useViewerSources(viewer)}
        onMapPress={actions.handleMapPress}
        collapsedPanelHeight={panelFlight && panelHeight}
        panelResetKey={state.panelResetKey}
        header={<ViewerHeader viewer={viewer} />}
        notices={<MapNotices viewer={viewer} />}
        controls={<ViewerControls viewer={viewer} />}
        panelHeader={panelFlight && <ViewerPanelHeader viewer={viewer} flight={panelFlight} />}
        footer={<ViewerFooter viewer={viewer} />}
        overlays={<HeadingCone viewer={viewer} />}
        callout={<SelectionCallout viewer={viewer} />}
      >
        <ViewerPanel viewer={viewer} />
      </LocatedMapScreen>
      <ViewerSheet viewer={viewer} />
    </>
  );
}
