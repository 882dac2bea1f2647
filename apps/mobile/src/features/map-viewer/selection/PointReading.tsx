import { formatCoordinates } from "@cropmap/contracts/formatting";
import { INDEX_TILE_BYTE_COUNT } from "@cropmap/contracts/index-raster";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useAccount, useSettings } from "../../../account/AccountContext.ts";
import { useColorRamp } from "../../../map/useColorRamp.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { useOfflineQueue } from "../../offline-maps/OfflineMapsProvider.tsx";
import { Swatch } from "../panels/Swatch.tsx";
import type { Viewer } from "../useViewer.ts";
import { type Reading, readLayerAt } from "./readings.ts";
import type { Tap } from "./selection.ts";

const PENDING_READING: Reading = { label: "Reading…" };
const FAILED_READING: Reading = {
  label: "Not saved on this phone",
  detail: "This value needs a signal",
};

function useReading({ product, layer, state }: Viewer, tap: Tap): UseQueryResult<Reading> {
  const { fileSystem } = useAccount();
  const { files } = useOfflineQueue();
  const style = { units: useSettings().units, ramp: useColorRamp(), scale: state.scale };
  return useQuery({
    queryKey: ["reading", layer && product?.id, tap, style],
    queryFn() {
      if (!product || !layer) return { label: "Selected spot" };
      return readLayerAt(layer, tap, {
        ...style,
        async readValueTile(path, range) {
          const localPath = await files.loadFile(product.id, path, INDEX_TILE_BYTE_COUNT);
          return fileSystem.readBytes(localPath, range);
        },
      });
    },
    retry: false,
    gcTime: 0,
  });
}

export function PointReading({ viewer, tap }: { viewer: Viewer; tap: Tap }): ReactElement {
  const { data, isError } = useReading(viewer, tap);
  const { value, label, detail } = data ?? (isError ? FAILED_READING : PENDING_READING);
  return (
    <>
      <Row gap={6} isWrapping>
        {value && <Swatch testID="reading-color" color={value.color} />}
        {value && <AppText variant="title">{value.text}</AppText>}
        <AppText variant={value ? "captionStrong" : "bodyStrong"}>{label}</AppText>
      </Row>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      <AppText variant="caption" color="textSecondary" selectable>
        {formatCoordinates(tap.position)}
      </AppText>
    </>
  );
}
