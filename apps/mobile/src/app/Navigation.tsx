import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type InitialState, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { BoundaryImportScreen } from "../features/boundary-import/BoundaryImportScreen.tsx";
import { FieldDetailScreen } from "../features/fields/detail/FieldDetailScreen.tsx";
import { FieldEditorScreen } from "../features/fields/editor/FieldEditorScreen.tsx";
import { FieldListScreen } from "../features/fields/list/FieldListScreen.tsx";
import { FlightMonitorScreen } from "../features/flight/monitor/FlightMonitorScreen.tsx";
import { BatterySwapScreen } from "../features/flight/preflight/BatterySwapScreen.tsx";
import { PreflightScreen } from "../features/flight/preflight/PreflightScreen.tsx";
import { FlightSummaryScreen } from "../features/flight/summary/FlightSummaryScreen.tsx";
import { MapViewerScreen } from "../features/map-viewer/MapViewerScreen.tsx";
import { NoteEditorScreen } from "../features/notes/NoteEditorScreen.tsx";
import { AllNotesScreen, FieldNotesScreen } from "../features/notes/NotesScreen.tsx";
import { ImportPhotosScreen } from "../features/photos/screen/ImportPhotosScreen.tsx";
import { MissionPlannerScreen } from "../features/planner/editor/MissionPlannerScreen.tsx";
import { MissionExportScreen } from "../features/planner/export/MissionExportScreen.tsx";
import { SettingsScreen } from "../features/settings/SettingsScreen.tsx";
import { UploadsScreen } from "../features/uploads/screen/UploadsScreen.tsx";
import { useNavigationTheme } from "../ui/useNavigationTheme.ts";
import { AccountServices } from "./AccountServices.tsx";
import { ErrorScreen } from "./ErrorScreen.tsx";
import type { StackParams, TabParams } from "./routes.ts";
import { TabBar } from "./TabBar.tsx";
import { useDeepLinks } from "./useDeepLinks.ts";

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Fields" component={FieldListScreen} />
      <Tab.Screen name="Uploads" component={UploadsScreen} />
      <Tab.Screen name="Notes" component={AllNotesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function Screens(): ReactElement {
  return (
    // iOS 26's full-screen back swipe would take over the drag of a marker or a slider.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
      <Stack.Screen name="FieldDetail" component={FieldDetailScreen} />
      <Stack.Screen name="BoundaryImport" component={BoundaryImportScreen} />
      <Stack.Screen name="MissionPlanner" component={MissionPlannerScreen} />
      <Stack.Screen name="MissionExport" component={MissionExportScreen} />
      <Stack.Screen name="Preflight" component={PreflightScreen} />
      <Stack.Screen name="FlightMonitor" component={FlightMonitorScreen} />
      <Stack.Screen name="BatterySwap" component={BatterySwapScreen} />
      <Stack.Screen name="FlightSummary" component={FlightSummaryScreen} />
      <Stack.Screen name="ImportPhotos" component={ImportPhotosScreen} />
      <Stack.Screen name="MapViewer" component={MapViewerScreen} />
      <Stack.Screen name="FieldNotes" component={FieldNotesScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
    </Stack.Navigator>
  );
}

/** The signed-in app. */
export function Navigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const theme = useNavigationTheme();
  const linking = useDeepLinks();
  return (
    <NavigationContainer initialState={initialState} linking={linking} theme={theme}>
      <AccountServices>
        {/* Inside the services, so that a screen's error does not end flight supervision. */}
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          <Screens />
        </ErrorBoundary>
      </AccountServices>
    </NavigationContainer>
  );
}
