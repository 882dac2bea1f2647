import type { Field } from "@cropmap/contracts/field";
import { ORTHOMOSAIC_TILE_DIRECTORY } from "@cropmap/contracts/product-files";
import { getPolygonBounds } from "@cropmap/geo";
import { useNavigation } from "@react-navigation/native";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import MapIcon from "lucide-react-native/icons/map";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import { type ReactElement, useMemo } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { createBoundarySource } from "../../../map/layers.ts";
import { useMapController } from "../../../map/map-controller.ts";
import { MapScreen } from "../../../map/MapScreen.tsx";
import type { MapSource } from "../../../services/map-view.ts";
import { ActionMenu } from "../../../ui/ActionMenu.tsx";
import { AppText } from "../../../ui/AppText.tsx";
import { BackButton } from "../../../ui/BackButton.tsx";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { hasMap } from "../../offline-maps/offline-store.ts";
import { useTileSources } from "../../offline-maps/useTileSources.ts";
import { describeCropAndArea, describeRefreshDate } from "../field-description.ts";
import { useDeleteFieldAction } from "../useDeleteFieldAction.ts";
import { useField } from "../useField.ts";
import { useFlights } from "../useFlights.ts";
import { useReadOnlyReason } from "../useReadOnlyReason.ts";
import { FieldActivity } from "./FieldActivity.tsx";

/** A longer name does not fit one line in the display style. */
const MAX_DISPLAY_NAME_LENGTH = 20;

export function FieldDetailScreen({ route }: ScreenProps<"FieldDetail">): ReactElement {
  return (
    <RecordScreen query={useField(route.params.fieldId)} recordName="field">
      {(field) => <FieldDetail field={field} />}
    </RecordScreen>
  );
}

/** The boundary over the newest orthomosaic. */
function useMapSources({ id, boundary }: Field): MapSource[] {
  const { data: flights = [] } = useFlights(id);
  const tileSources = useTileSources(id, {
    product: flights
      .flatMap(({ products }) => products)
      .find((product) => product.type === "orthomosaic" && hasMap(product)),
    tileDirectory: ORTHOMOSAIC_TILE_DIRECTORY,
    opacity: 1,
  });
  return useMemo(() => [...tileSources, createBoundarySource(boundary)], [tileSources, boundary]);
}

function FieldDetail({ field }: { field: Field }): ReactElement {
  const navigation = useNavigation();
  const controller = useMapController();
  const readOnlyReason = useReadOnlyReason();
  const isLandscape = useIsLandscape();
  const deleteAction = useDeleteFieldAction(field);
  const sources = useMapSources(field);
  const fieldParams = { fieldId: field.id };
  const openMap = (): void => navigation.navigate("MapViewer", fieldParams);

  return (
    <MapScreen
      controller={controller}
      bounds={getPolygonBounds(field.boundary)}
      sources={sources}
      onMapPress={openMap}
      isPanelPrimary
      header={
        <Row isSpread>
          <BackButton variant="floating" />
          <ActionMenu
            title={field.name}
            actions={[{ label: "Open map", icon: MapIcon, onPress: openMap }, deleteAction]}
          />
        </Row>
      }
    >
      <Column>
        <AppText
          role="heading"
          variant={field.name.length > MAX_DISPLAY_NAME_LENGTH ? "title" : "display"}
        >
          {field.name}
        </AppText>
        <AppText
          variant="subtitle"
          color="textSecondary"
        >{`${describeCropAndArea(field)} · ${describeRefreshDate(field)}`}</AppText>
      </Column>
      <ButtonRow>
        <Button
          label="Plan mission"
          icon={isLandscape ? undefined : Route}
          onPress={() => navigation.navigate("MissionPlanner", fieldParams)}
        />
        <Button
          variant="secondary"
          label="Edit boundary"
          icon={isLandscape ? undefined : Pencil}
          isDisabled={readOnlyReason !== null}
          onPress={() => navigation.navigate("FieldEditor", fieldParams)}
        />
      </ButtonRow>
      {readOnlyReason && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {readOnlyReason}
        </AppText>
      )}
      <FieldActivity fieldId={field.id} />
      <ListCard>
        <ListRow
          icon={HardDriveDownload}
          title="Import photos"
          onPress={() => navigation.navigate("ImportPhotos", fieldParams)}
        />
        <ListRow
          icon={NotebookPen}
          title="Scout notes"
          onPress={() => navigation.navigate("FieldNotes", fieldParams)}
        />
      </ListCard>
    </MapScreen>
  );
}
