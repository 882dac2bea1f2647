import { formatCoordinates } from "@cropmap/contracts/formatting";
import { FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { createLocalProjection, type LatLng, parseCoordinates, toRadians } from "@cropmap/geo";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactElement, useState, useSyncExternalStore } from "react";
import { AppText } from "../../src/ui/AppText.tsx";
import { Button } from "../../src/ui/Button.tsx";
import { IconButton } from "../../src/ui/IconButton.tsx";
import { Row } from "../../src/ui/Stack.tsx";
import { TextField } from "../../src/ui/TextField.tsx";
import type { SimulatedDevice } from "../simulated-device/simulated-device.ts";

const STEP_M = 5;
const ACCURACY_M = 3;

const DIRECTIONS = [
  { name: "west", icon: ArrowLeft, headingDeg: 270 },
  { name: "north", icon: ArrowUp, headingDeg: 0 },
  { name: "south", icon: ArrowDown, headingDeg: 180 },
  { name: "east", icon: ArrowRight, headingDeg: 90 },
];

export function PositionControls({ device }: { device: SimulatedDevice }): ReactElement {
  const { locationFix } = useSyncExternalStore(device.subscribeToConditions, device.getConditions);
  const [errorMessage, setErrorMessage] = useState<string>();
  const position = locationFix ?? FARM_CENTER;

  function moveTo({ lat, lng }: LatLng): void {
    device.setConditions({ locationFix: { lat, lng, accuracyM: ACCURACY_M } });
  }

  function walkStep(headingDeg: number): void {
    const headingRad = toRadians(headingDeg);
    device.setConditions({ headingDeg });
    moveTo(
      createLocalProjection(position).toLatLng({
        eastM: STEP_M * Math.sin(headingRad),
        northM: STEP_M * Math.cos(headingRad),
      }),
    );
  }

  function submitCoordinates(text: string): void {
    const target = parseCoordinates(text);
    setErrorMessage(target ? undefined : "Enter a latitude and a longitude.");
    if (target) moveTo(target);
  }

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {formatCoordinates(position)}. A landed drone moves with you.
      </AppText>
      <Row isWrapping>
        {DIRECTIONS.map(({ name, icon, headingDeg }) => (
          <IconButton
            key={name}
            variant="muted"
            icon={icon}
            label={`Walk ${STEP_M} m ${name}`}
            onPress={() => walkStep(headingDeg)}
          />
        ))}
        <Button isCompact variant="secondary" label="Reset" onPress={() => moveTo(FARM_CENTER)} />
      </Row>
      <TextField
        label="Go to coordinates"
        placeholder={formatCoordinates(FARM_CENTER)}
        returnKeyType="go"
        errorMessage={errorMessage}
        onSubmitEditing={({ nativeEvent }) => submitCoordinates(nativeEvent.text)}
      />
    </>
  );
}
