import type { Feature } from "../../app/feature.ts";
import { FieldDetailScreen } from "./detail/FieldDetailScreen.tsx";
import { FieldEditorScreen } from "./editor/FieldEditorScreen.tsx";
import { FieldListScreen } from "./list/FieldListScreen.tsx";

export const fieldsFeature: Feature = {
  tabs: { Fields: FieldListScreen },
  screens: { FieldEditor: FieldEditorScreen, FieldDetail: FieldDetailScreen },
};
