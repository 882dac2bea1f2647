import { formatCount, formatHeight } from "@cropmap/contracts/formatting";
import { parsePlantEvidence, type PlantEvidence } from "@cropmap/contracts/plant-count";
import { getEvidencePath } from "@cropmap/contracts/product-files";
import type { Units } from "@cropmap/contracts/settings";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { useAccount, useSettings } from "../../../account/AccountContext.ts";
import { ListCard } from "../../../ui/Card.tsx";
import { Column } from "../../../ui/Stack.tsx";
import { SwitchRow } from "../../../ui/SwitchRow.tsx";
import { GUTTER, MAP_COLORS, RADIUS, useColors } from "../../../ui/theme.ts";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { useOfflineQueue } from "../../offline-maps/OfflineMapsProvider.tsx";
import { PRODUCT_FILE_QUERY_OPTIONS } from "../layers/product-file-query.ts";
import { DownloadFailure } from "../panels/DownloadFailure.tsx";

interface EvidencePhotoProps {
  productId: string;
  cellId: string;
}

const MARK_RADIUS_CM = 5.5;
const MARK_STROKE_CM = 1.3;
const MAX_SCREEN_HEIGHT_RATIO = 0.43;

function useEvidence({
  productId,
  cellId,
}: EvidencePhotoProps): UseQueryResult<PlantEvidence & { uri: string }> {
  const { fileSystem } = useAccount();
  const { files } = useOfflineQueue();
  return useQuery({
    ...PRODUCT_FILE_QUERY_OPTIONS,
    queryKey: ["plant-evidence", productId, cellId],
    async queryFn() {
      const [evidence, photoPath] = await Promise.all([
        files.readFile(productId, getEvidencePath(cellId, "json"), parsePlantEvidence),
        files.loadFile(productId, getEvidencePath(cellId, "jpg")),
      ]);
      return { ...evidence, uri: await fileSystem.getImageUri(photoPath) };
    },
  });
}

function describeEvidence({ plants, widthPx, gsdCm }: PlantEvidence, units: Units): string {
  const groundWidth = formatHeight((widthPx * gsdCm) / 100, units);
  return `${formatCount(plants.length, "plant")} in this photo, ${groundWidth} across`;
}

function PlantMarks({ widthPx, heightPx, gsdCm, plants }: PlantEvidence): ReactElement {
  return (
    <Svg viewBox={`0 0 ${widthPx} ${heightPx}`} style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={MAP_COLORS.route} strokeWidth={MARK_STROKE_CM / gsdCm}>
        {plants.map(({ x, y }, index) => (
          <Circle key={index} testID="plant-mark" cx={x} cy={y} r={MARK_RADIUS_CM / gsdCm} />
        ))}
      </G>
    </Svg>
  );
}

/** Keeps its size while a photo loads, so that the sheet does not move between cells. */
export function EvidencePhoto(props: EvidencePhotoProps): ReactElement {
  const colors = useColors();
  const isLandscape = useIsLandscape();
  const { units } = useSettings();
  const { width, height } = useWindowDimensions();
  const [hasMarks, setHasMarks] = useState(true);
  const query = useEvidence(props);
  const size = Math.min(width - 2 * GUTTER, height * MAX_SCREEN_HEIGHT_RATIO);
  const evidence = query.data;
  if (!evidence && query.errorUpdateCount > 0)
    return <DownloadFailure query={query} subject="photo" />;

  return (
    <View style={[styles.layout, isLandscape && styles.landscape]}>
      <View
        accessible
        role="img"
        aria-label="Drone photo of the counted plants"
        aria-busy={!evidence}
        style={[styles.frame, { width: size, height: size, backgroundColor: colors.neutralFill }]}
      >
        {evidence && (
          <Image
            source={{ uri: evidence.uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {evidence && hasMarks && <PlantMarks {...evidence} />}
      </View>
      <Column isFlexible={isLandscape}>
        <ListCard>
          <SwitchRow
            title="Mark counted plants"
            subtitle={evidence ? describeEvidence(evidence, units) : "Loading the photo…"}
            isOn={hasMarks}
            onChange={setHasMarks}
          />
        </ListCard>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: 12 },
  landscape: { flexDirection: "row", alignItems: "center" },
  frame: { alignSelf: "center", maxWidth: "100%", borderRadius: RADIUS.card, overflow: "hidden" },
});
