import {
  type ControllerId,
  CONTROLLERS,
  DRONE_MODELS,
  type DroneModel,
} from "@cropmap/flight-planning";
import { partition } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useServices } from "../../../services/ServicesContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { useColors } from "../../../ui/theme.ts";
import type { DroneSelection } from "../flight-options.ts";
import { describeFlightMethod, listFlightMethodDescriptions } from "./drone-description.ts";

interface DronePickerProps {
  selected: DroneSelection;
  onSelect: (drone: DroneSelection) => void;
  onClose: () => void;
}

/** Asks for the model, then for its controller where that matters, and says what each can do. */
export function DronePicker({ selected, onSelect, onClose }: DronePickerProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const [pendingModel, setPendingModel] = useState<DroneModel | null>(null);
  const checkMark = <Check size={22} color={colors.primary} />;

  function selectCombination(model: DroneModel, controllerId: ControllerId): void {
    onSelect({ droneModelId: model.id, controllerId });
    onClose();
  }

  function renderModel(model: DroneModel): ReactElement {
    const isSelected = model.id === selected.droneModelId;
    const descriptions = listFlightMethodDescriptions(model, services);
    const needsController = descriptions.length > 1;
    const description = needsController ? "Depends on the controller" : descriptions[0];
    return (
      <ListRow
        key={model.id}
        aria-selected={isSelected}
        title={model.name}
        subtitle={model.cameras.multispectral ? `${description} · NDVI` : description}
        trailing={needsController && !isSelected ? undefined : isSelected && checkMark}
        onPress={() =>
          needsController
            ? setPendingModel(model)
            : selectCombination(model, model.controllerIds[0])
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
        subtitle={describeFlightMethod(model, controllerId, services)}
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
        <Button variant="text" label="Choose another drone" onPress={() => setPendingModel(null)} />
      </ModalSheet>
    );
  }
  const [selectedModels, otherModels] = partition(
    DRONE_MODELS,
    ({ id }) => id === selected.droneModelId,
  );
  return (
    <ModalSheet title="Your drone" onClose={onClose}>
      <ListCard>{selectedModels.map(renderModel)}</ListCard>
      <ListCard>{otherModels.map(renderModel)}</ListCard>
      <AppText variant="caption" color="textSecondary" isCentered>
        Not listed? Fly it with any app, then import the photos.
      </AppText>
    </ModalSheet>
  );
}
