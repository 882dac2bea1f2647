import { formatCount, formatHeight } from "@cropmap/contracts/formatting";
import { parsePlantEvidence, type PlantEvidence } from "@cropmap/contracts/plant-count";
import { getEvidencePath } from "@cropmap/contracts/product-files";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { useAccount, useSettings } from "../../../account/AccountContext.ts";
import { getUserMessage } from "../../../api/api-error.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { Skeleton } from "../../../ui/Skeleton.tsx";
import { SwitchRow } from "../../../ui/SwitchRow.tsx";
import { GUTTER, MAP_COLORS, RADIUS } from "../../../ui/theme.ts";
import { useOfflineQueue } from "../../offline-maps/OfflineMapsProvider.tsx";

interface EvidencePhotoProps {
  productId: string;
  cellId: string;
}

const MARK_RADIUS_CM = 5.5;
const MARK_STROKE_CM = 1.3;
const MAX_SCREEN_HEIGHT_RATIO = 0.48;

function useEvidence({
  productId,
  cellId,
}: EvidencePhotoProps): UseQueryResult<PlantEvidence & { uri: string }> {
  const { fileSystem } = useAccount();
  const { files } = useOfflineQueue();
  return useQuery({
    queryKey: ["plant-evidence", productId, cellId],
    async queryFn() {
      const [evidence, photoPath] = await Promise.all([
        files.readFile(productId, getEvidencePath(cellId, "json"), parsePlantEvidence),
        files.loadFile(productId, getEvidencePath(cellId, "jpg")),
      ]);
      return { ...evidence, uri: await fileSystem.getImageUri(photoPath) };
    },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

export function EvidencePhoto(props: EvidencePhotoProps): ReactElement {
  const { units } = useSettings();
  const { width, height } = useWindowDimensions();
  const [hasMarks, setHasMarks] = useState(true);
  const { data: evidence, error, refetch } = useEvidence(props);
  const size = Math.min(width - 2 * GUTTER, height * MAX_SCREEN_HEIGHT_RATIO);
  if (error) {
    return (
      <Banner
        tone="warning"
        title="This photo isn't saved on this phone"
        message={getUserMessage(error)}
        onPress={refetch}
      />
    );
  }
  if (!evidence) return <Skeleton blockHeights={[size, 64]} />;

  const { uri, widthPx, heightPx, gsdCm, plants } = evidence;
  const photoWidth = formatHeight((widthPx * gsdCm) / 100, units);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Drone photo of the counted plants"
        style={[styles.frame, { width: size, height: size }]}
      >
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        <Svg viewBox={`0 0 ${widthPx} ${heightPx}`} style={StyleSheet.absoluteFill}>
          <G fill="none" stroke={MAP_COLORS.route} strokeWidth={MARK_STROKE_CM / gsdCm}>
            {hasMarks &&
              plants.map(({ x, y }, index) => (
                <Circle key={index} testID="plant-mark" cx={x} cy={y} r={MARK_RADIUS_CM / gsdCm} />
              ))}
          </G>
        </Svg>
      </View>
      <ListCard>
        <SwitchRow
          title="Mark counted plants"
          subtitle={`${formatCount(plants.length, "plant")} in this photo, ${photoWidth} across`}
          isOn={hasMarks}
          onChange={setHasMarks}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    maxWidth: "100%",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: MAP_COLORS.background,
  },
});
