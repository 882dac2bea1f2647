import { formatCoordinates } from "@cropmap/contracts/formatting";
import { INDEX_TILE_BYTE_COUNT } from "@cropmap/contracts/index-raster";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAccount, useSettings } from "../../../account/AccountContext.ts";
import { useColorRamp } from "../../../map/useColorRamp.ts";
import { Row } from "../../../ui/Stack.tsx";
import { useAnnouncement } from "../../../ui/useAnnouncement.ts";
import { useOfflineQueue } from "../../offline-maps/OfflineMapsProvider.tsx";
import { PRODUCT_FILE_QUERY_OPTIONS } from "../layers/product-file-query.ts";
import { Swatch } from "../panels/Swatch.tsx";
import type { Viewer } from "../useViewer.ts";
import { CalloutText } from "./CalloutText.tsx";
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
    ...PRODUCT_FILE_QUERY_OPTIONS,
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
  });
}

export function PointReading({ viewer, tap }: { viewer: Viewer; tap: Tap }): ReactElement {
  const { data, errorUpdateCount } = useReading(viewer, tap);
  const { value, label, detail } =
    data ?? (errorUpdateCount > 0 ? FAILED_READING : PENDING_READING);
  useAnnouncement(data && compact([value?.text, label, detail]).join(" "));
  return (
    <>
      <Row gap={6} isWrapping style={styles.value}>
        {value && <Swatch testID="reading-color" color={value.color} />}
        {value && <CalloutText variant="title">{value.text}</CalloutText>}
        <CalloutText variant={value ? "captionStrong" : "bodyStrong"}>{label}</CalloutText>
      </Row>
      {detail ? <CalloutText variant="caption">{detail}</CalloutText> : null}
      <CalloutText variant="caption" color="textSecondary" selectable>
        {formatCoordinates(tap.position)}
      </CalloutText>
    </>
  );
}

const styles = StyleSheet.create({ value: { rowGap: 0 } });
