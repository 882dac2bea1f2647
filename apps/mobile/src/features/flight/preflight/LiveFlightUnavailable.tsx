import { useNavigation } from "@react-navigation/native";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { Button } from "../../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import type { MissionRecord } from "../useMissionRecord.ts";

function describeAlternative({ mission, progress }: MissionRecord): string {
  if (!mission.model.wpml) return "Sign in on an Android phone to fly this mission.";
  return progress.resumeIndex > 0
    ? "Resume it there, or export the whole mission and fly it again with DJI's own app."
    : "Export the mission and fly it with DJI's own app, then import the photos here.";
}

export function LiveFlightUnavailable({ record }: { record: MissionRecord }): ReactElement {
  const navigation = useNavigation();
  const { id: missionId, model } = record.mission;
  return (
    <Screen title="Preflight" hasBackButton>
      <EmptyState
        illustration={<IconIllustration icon={Smartphone} tone="info" />}
        title="Live flight isn't available on this device"
        message={`DJI lets other apps fly its drones only on Android. ${describeAlternative(record)}`}
      >
        {model.wpml ? (
          <Button
            label="Export the mission"
            icon={Share}
            onPress={() => navigation.navigate("MissionExport", { missionId })}
          />
        ) : (
          <Button label="Close" onPress={navigation.goBack} />
        )}
      </EmptyState>
    </Screen>
  );
}
