import type { ProductType } from "@cropmap/contracts/product";
import type { LatLng } from "@cropmap/geo";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  Fields: undefined;
  Uploads: undefined;
  Notes: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  FieldEditor: { fieldId?: string };
  FieldDetail: { fieldId: string };
  BoundaryImport: undefined;
  MissionPlanner: { fieldId: string; missionId?: string };
  MissionExport: { missionId: string };
  Preflight: { missionId: string };
  FlightMonitor: { missionId: string };
  BatterySwap: { missionId: string };
  FlightSummary: { missionId: string };
  ImportPhotos: { fieldId?: string; missionId?: string };
  MapViewer: { fieldId: string; missionId?: string; productType?: ProductType; noteId?: string };
  FieldNotes: { fieldId: string };
  NoteEditor: { noteId: string } | { fieldId: string; productId: string | null; position: LatLng };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackParams {}
  }
}
