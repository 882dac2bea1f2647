import { formatCompassPoint } from "@cropmap/contracts/formatting";
import BatteryFull from "lucide-react-native/icons/battery-full";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import { type ReactElement, useEffect, useReducer } from "react";
import { ZERO_VECTOR } from "../../src/drone/vector.ts";
import { Button, ButtonRow } from "../../src/ui/Button.tsx";
import { ListCard } from "../../src/ui/Card.tsx";
import { Chip } from "../../src/ui/Chip.tsx";
import { SliderField } from "../../src/ui/Slider.tsx";
import { Row } from "../../src/ui/Stack.tsx";
import { SwitchRow } from "../../src/ui/SwitchRow.tsx";
import {
  SIMULATED_MODEL_IDS,
  DRONE_PROFILES,
  type SimulatedModelId,
} from "../drone-simulator/drone-profiles.ts";
import type { Conditions } from "../drone-simulator/conditions.ts";
import type { DroneSimulator } from "../drone-simulator/drone-simulator.ts";

const REFRESH_INTERVAL_MILLIS = 1000;
const MISSED_PHOTO_PROBABILITY = 0.1;

const FAULT_SWITCHES = [
  { title: "Signal lost", conditionName: "isSignalLost" },
  { title: "Controller unplugged", conditionName: "isControllerUnplugged" },
  { title: "Camera failure", conditionName: "isCameraFailing" },
  { title: "Refuse take-off", conditionName: "isTakeoffRefused" },
  { title: "Refuse the app key", conditionName: "isRegistrationRefused" },
] as const;

export function DroneControls({
  droneSimulator,
}: {
  droneSimulator: DroneSimulator;
}): ReactElement {
  const { drone, conditions } = droneSimulator.world;
  // The simulator mutates its state, so the panel polls it.
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MILLIS);
    return () => clearInterval(timer);
  }, []);

  function setConditions(changes: Partial<Conditions>): void {
    Object.assign(conditions, changes);
    refreshPanel();
  }

  function setBatteryPct(batteryPct: number): void {
    drone.batteryPct = batteryPct;
    refreshPanel();
  }

  function powerOnDrone(modelId: SimulatedModelId): void {
    droneSimulator.swapBattery(100);
    setConditions({ modelId });
  }

  const batteryPct = Math.round(drone.batteryPct);
  const selectableIds = drone.areMotorsOn ? [conditions.modelId] : SIMULATED_MODEL_IDS;
  return (
    <>
      <Row isWrapping>
        {selectableIds.map((modelId) => (
          <Chip
            key={modelId}
            label={DRONE_PROFILES[modelId].name}
            isSelected={modelId === conditions.modelId}
            onPress={() => powerOnDrone(modelId)}
          />
        ))}
      </Row>
      <SliderField
        label="Time scale"
        valueText={`${conditions.timeScale}×`}
        value={conditions.timeScale}
        min={1}
        max={50}
        step={1}
        onChange={(timeScale) => setConditions({ timeScale })}
      />
      <SliderField
        label="Battery"
        valueText={`${batteryPct}%`}
        value={batteryPct}
        min={5}
        max={100}
        step={5}
        onChange={setBatteryPct}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={BatteryFull}
          label="Fresh battery"
          isDisabled={drone.areMotorsOn}
          onPress={() => powerOnDrone(conditions.modelId)}
        />
        <Button
          isCompact
          variant="secondary"
          icon={Gamepad2}
          label="Pilot takeover"
          isDisabled={!drone.areMotorsOn}
          onPress={() => droneSimulator.takeManualControl(ZERO_VECTOR)}
        />
      </ButtonRow>
      <SliderField
        label="Satellites"
        valueText={String(conditions.satelliteCount)}
        value={conditions.satelliteCount}
        min={0}
        max={30}
        step={1}
        onChange={(satelliteCount) => setConditions({ satelliteCount })}
      />
      <SliderField
        label="Wind"
        valueText={`${conditions.windSpeedMs} m/s from ${formatCompassPoint(conditions.windDirectionDeg)}`}
        value={conditions.windSpeedMs}
        min={0}
        max={12}
        step={1}
        onChange={(windSpeedMs) => setConditions({ windSpeedMs })}
      />
      <ListCard>
        {FAULT_SWITCHES.map(({ title, conditionName }) => (
          <SwitchRow
            key={conditionName}
            title={title}
            isOn={conditions[conditionName]}
            onChange={(isOn) => setConditions({ [conditionName]: isOn })}
          />
        ))}
        <SwitchRow
          title="Miss 1 photo in 10"
          isOn={conditions.missedPhotoProbability > 0}
          onChange={(isOn) =>
            setConditions({ missedPhotoProbability: isOn ? MISSED_PHOTO_PROBABILITY : 0 })
          }
        />
      </ListCard>
    </>
  );
}
