import type { Field } from "@cropmap/contracts/field";
import {
  BOUNDARY_ERROR_MESSAGES,
  type BoundaryError,
  type Bounds,
  getPolygonBounds,
  type LatLng,
} from "@cropmap/geo";
import MapPinX from "lucide-react-native/icons/map-pin-x";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactElement, useMemo } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../../app/routes.ts";
import { useMapController } from "../../../map/map-controller.ts";
import { LocateButton } from "../../../map/LocateButton.tsx";
import { MapHeader } from "../../../map/MapHeader.tsx";
import { MapScreen } from "../../../map/MapScreen.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { FormTextField } from "../../../ui/FormTextField.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { useDeleteFieldAction } from "../useDeleteFieldAction.ts";
import { useField } from "../useField.ts";
import { useReadOnlyReason } from "../useReadOnlyReason.ts";
import { AreaLabel } from "./AreaLabel.tsx";
import { listHandles } from "./boundary-handles.ts";
import { BoundaryHandles } from "./BoundaryHandles.tsx";
import { CoordinatesButton } from "./CoordinatesButton.tsx";
import { CropPicker } from "./CropPicker.tsx";
import { createEditorSources } from "./editor-sources.ts";
import { useFieldEditor } from "./useFieldEditor.ts";
import { getSurroundingBounds, useStartBounds } from "./useStartBounds.ts";

const INSTRUCTIONS: Partial<Record<BoundaryError, string>> = {
  too_few_vertices: "Tap each corner",
  self_intersection: "Drag or undo",
  hole_outside: "Drag or undo",
  area_too_small: "Drag corners apart",
};

export function FieldEditorScreen({ route }: ScreenProps<"FieldEditor">): ReactElement {
  const { fieldId } = route.params;
  return fieldId ? <ExistingFieldEditor fieldId={fieldId} /> : <NewFieldEditor />;
}

function NewFieldEditor(): ReactElement {
  return <FieldEditor bounds={useStartBounds()} />;
}

function ExistingFieldEditor({ fieldId }: { fieldId: string }): ReactElement {
  return (
    <RecordScreen query={useField(fieldId)} recordName="field">
      {(field) => <FieldEditor field={field} bounds={getPolygonBounds(field.boundary)} />}
    </RecordScreen>
  );
}

function FieldEditor({ field, bounds }: { field?: Field; bounds: Bounds }): ReactElement {
  const controller = useMapController();
  const readOnlyReason = useReadOnlyReason();
  const editor = useFieldEditor(field);
  const { draft, dispatch, boundaryError, shownBoundaryError, form } = editor;
  const isInvalid = shownBoundaryError !== null;
  const isLandscape = useIsLandscape();
  const handles = useMemo(() => listHandles(draft), [draft]);
  const sources = useMemo(
    () => createEditorSources(draft.rings, handles, { isInvalid }),
    [draft.rings, handles, isInvalid],
  );
  const hasArea = boundaryError === null || boundaryError === "area_too_small";

  const errorBanner = shownBoundaryError && (
    <Banner tone="danger" title={BOUNDARY_ERROR_MESSAGES[shownBoundaryError]} />
  );

  function addCorner(position: LatLng): void {
    if (Keyboard.isVisible()) return Keyboard.dismiss();
    controller.stopAutoFit();
    dispatch({ type: "add", position });
  }

  function showSurroundings(position: LatLng): void {
    controller.fitBounds(getSurroundingBounds(position));
  }

  return (
    <MapScreen
      controller={controller}
      bounds={bounds}
      sources={sources}
      onMapPress={addCorner}
      header={
        <MapHeader
          title={field ? "Edit boundary" : "New field"}
          subtitle={(boundaryError && INSTRUCTIONS[boundaryError]) ?? "Tap or drag corners"}
          action={
            <IconButton
              icon={Undo}
              label="Undo"
              isDisabled={!draft.previous}
              onPress={() => dispatch({ type: "undo" })}
            />
          }
        />
      }
      notices={!isLandscape && errorBanner}
      overlays={
        <>
          {hasArea && (
            <AreaLabel controller={controller} boundary={editor.boundary} handles={handles} />
          )}
          <BoundaryHandles controller={controller} handles={handles} dispatch={dispatch} />
        </>
      }
      controls={
        <Row>
          {draft.selection && (
            <IconButton
              icon={MapPinX}
              label="Remove corner"
              onPress={() => dispatch({ type: "removeSelected" })}
            />
          )}
          <CoordinatesButton onSubmit={showSurroundings} />
          <LocateButton
            permissionMessage="Allow location to move the map to where you are. You can also reach your farm by entering its coordinates."
            onLocated={showSurroundings}
          />
        </Row>
      }
      footer={
        <Row isWrapping style={styles.footer}>
          {field && !readOnlyReason && (
            <DeleteButton field={field} onDeleted={editor.disableGuard} />
          )}
          <View style={styles.save}>
            <Button
              label="Save"
              isLoading={editor.isSaving}
              disabledReason={readOnlyReason}
              onPress={editor.submitField}
            />
          </View>
        </Row>
      }
    >
      {isLandscape && errorBanner}
      {editor.hasSaveFailed && (
        <Banner
          tone="danger"
          title="Couldn't save the field"
          message="Free some space on this phone and try again."
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="North 40"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <CropPicker form={form} />
    </MapScreen>
  );
}

function DeleteButton({ field, onDeleted }: { field: Field; onDeleted: () => void }): ReactElement {
  const { label, disabledReason, onPress } = useDeleteFieldAction(field, onDeleted);
  return (
    <Button variant="danger" label={label} disabledReason={disabledReason} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "flex-end" },
  save: { flex: 1, minWidth: 120 },
});
