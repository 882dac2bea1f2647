import type { Feature } from "../../app/feature.ts";
import { NoteEditorScreen } from "../notes/NoteEditorScreen.tsx";
import { AllNotesScreen, FieldNotesScreen } from "../notes/NotesScreen.tsx";
import { OfflineMapsProvider } from "../offline-maps/OfflineMapsProvider.tsx";
import { MapViewerScreen } from "./MapViewerScreen.tsx";

export const scoutingFeature: Feature = {
  tabs: { Notes: AllNotesScreen },
  screens: {
    MapViewer: MapViewerScreen,
    FieldNotes: FieldNotesScreen,
    NoteEditor: NoteEditorScreen,
  },
  Provider: OfflineMapsProvider,
};
