import {
  type ControllerId,
  CONTROLLERS,
  DRONE_MODELS,
  type DroneModel,
  getFlightMethod,
} from "@cropmap/flight-planning";
import { uniq } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useServices } from "../../../services/ServicesContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { useColors } from "../../../ui/theme.ts";
import { type Aircraft, getFlightOptions } from "../flight-options.ts";

interface AircraftPickerProps {
  selected: Aircraft;
  onSelect: (aircraft: Aircraft) => void;
  onClose: () => void;
}

/** Asks for the model, then for its controller if it has several, and says what each can do. */
export function AircraftPicker({ selected, onSelect, onClose }: AircraftPickerProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const [pendingModel, setPendingModel] = useState<DroneModel | null>(null);
  const checkMark = <Check size={22} color={colors.primary} />;

  function describeCombination(model: DroneModel, controllerId: ControllerId): string {
    const { canFlyLive, exportAppName } = getFlightOptions(
      { droneModelId: model.id, controllerId },
      services,
    );
    const method = getFlightMethod(model, controllerId);
    if (canFlyLive)
      return method === "virtual_stick"
        ? "Steered by this app, which must stay open"
        : "Flies from this app";
    if (exportAppName) return `Flies an exported plan in ${exportAppName}`;
    return method
      ? "Needs this app on Android"
      : "Can't fly a plan. Fly by hand and import the photos";
  }

  function describeModel(model: DroneModel): string {
    const descriptions = uniq(model.controllerIds.map((id) => describeCombination(model, id)));
    const description = descriptions.length === 1 ? descriptions[0] : "Depends on the controller";
    return model.cameras.multispectral ? `${description} · NDVI` : description;
  }

  function selectCombination(model: DroneModel, controllerId: ControllerId): void {
    onSelect({ droneModelId: model.id, controllerId });
    onClose();
  }

  function renderModel(model: DroneModel): ReactElement {
    const isSelected = model.id === selected.droneModelId;
    const hasOneController = model.controllerIds.length === 1;
    return (
      <ListRow
        key={model.id}
        aria-selected={isSelected}
        title={model.name}
        subtitle={describeModel(model)}
        trailing={isSelected ? checkMark : undefined}
        onPress={() =>
          hasOneController
            ? selectCombination(model, model.controllerIds[0])
            : setPendingModel(model)
        }
      />
    );
  }

  function renderController(model: DroneModel, controllerId: ControllerId): ReactElement {
    const isSelected = model.id === selected.droneModelId && controllerId === selected.controllerId;
    return (
      <ListRow
        key={controllerId}
        aria-selected={isSelected}
        title={CONTROLLERS[controllerId].name}
        subtitle={describeCombination(model, controllerId)}
        trailing={isSelected && checkMark}
        onPress={() => selectCombination(model, controllerId)}
      />
    );
  }

  if (pendingModel) {
    return (
      <ModalSheet title={`${pendingModel.name} controller`} onClose={onClose}>
        <ListCard>
          {pendingModel.controllerIds.map((id) => renderController(pendingModel, id))}
        </ListCard>
        <Button
          variant="text"
          label="Choose another aircraft"
          onPress={() => setPendingModel(null)}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title="Aircraft" onClose={onClose}>
      <ListCard>{DRONE_MODELS.map(renderModel)}</ListCard>
      <AppText variant="caption" color="textSecondary" isCentered>
        Not listed? Fly it with any app, then import the photos.
      </AppText>
    </ModalSheet>
  );
}
