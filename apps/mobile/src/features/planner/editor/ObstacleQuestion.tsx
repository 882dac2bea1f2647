import type { Field } from "@cropmap/contracts/field";
import { formatHeight } from "@cropmap/contracts/formatting";
import { MISSION_LIMITS } from "@cropmap/contracts/mission-plan";
import { getMinAltitudeM, OBSTACLE_CLEARANCE_M } from "@cropmap/flight-planning";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useAccount, useSettings } from "../../../account/AccountContext.ts";
import { updateField } from "../../../database/records.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { Chip } from "../../../ui/Chip.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { SliderField } from "../../../ui/Slider.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { formatDualHeight } from "./altitude-text.ts";

const TYPICAL_HEIGHTS_M = {
  None: 0,
  Pivot: 6,
  "Power poles": 15,
  Trees: 25,
  "Grain leg": 40,
  Pylons: 55,
};

interface ObstacleQuestionProps {
  field: Field;
  /** The planned altitude. */
  altitudeM: number;
  /** Called after saving a height that the planned altitude already clears. */
  onCleared?: () => void;
  onClose: () => void;
}

/** Asks for the height of the field's tallest obstacle, and stores it with the field. */
export function ObstacleQuestion({
  field,
  altitudeM,
  onCleared,
  onClose,
}: ObstacleQuestionProps): ReactElement {
  const { database } = useAccount();
  const { units } = useSettings();
  const [heightM, setHeightM] = useState(field.obstacleHeightM ?? TYPICAL_HEIGHTS_M.Trees);
  const minAltitudeM = getMinAltitudeM(heightM);
  const isCleared = altitudeM >= minAltitudeM;
  const clearedLabel = onCleared ? "Save and continue" : "Save height";
  const saving = useMutation({
    mutationFn: () => updateField(database, field.id, { obstacleHeightM: heightM }),
    onSuccess() {
      onClose();
      if (isCleared) onCleared?.();
    },
  });

  return (
    <ModalSheet
      title="How tall is the tallest obstacle?"
      onClose={onClose}
      footer={
        <>
          {saving.isError && <Banner tone="danger" title="Couldn't save the height. Try again." />}
          <Button
            label={
              isCleared ? clearedLabel : `Save and fly at ${formatHeight(minAltitudeM, units)}`
            }
            isLoading={saving.isPending}
            onPress={saving.mutate}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {`Count trees, wires and towers in the field, along its edges and on the way from home. The drone stays ${formatHeight(OBSTACLE_CLEARANCE_M, units)} above this height.`}
      </AppText>
      <Row isWrapping>
        {Object.entries(TYPICAL_HEIGHTS_M).map(([label, typicalHeightM]) => (
          <Chip
            key={label}
            label={label}
            isSelected={heightM === typicalHeightM}
            onPress={() => setHeightM(typicalHeightM)}
          />
        ))}
      </Row>
      <SliderField
        label="Obstacle height"
        min={0}
        max={MISSION_LIMITS.altitudeM.max - OBSTACLE_CLEARANCE_M}
        step={1}
        value={heightM}
        valueText={formatDualHeight(heightM)}
        onChange={setHeightM}
      />
      {isCleared ? (
        <Banner
          tone="success"
          title={`Your flight at ${formatHeight(altitudeM, units)} clears it.`}
        />
      ) : (
        <Banner
          tone="warning"
          title={`Your flight at ${formatHeight(altitudeM, units)} is too low.`}
        />
      )}
    </ModalSheet>
  );
}
