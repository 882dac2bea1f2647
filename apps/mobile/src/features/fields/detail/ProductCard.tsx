import { NO_RESULT_TEXTS } from "@cropmap/contracts/analysis-result";
import {
  formatCount,
  formatPopulation,
  formatQuantity,
  getGsdQuantity,
} from "@cropmap/contracts/formatting";
import type { Product } from "@cropmap/contracts/product";
import { getProductName } from "@cropmap/contracts/product-name";
import type { Units } from "@cropmap/contracts/settings";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Flower from "lucide-react-native/icons/flower-2";
import ImageIcon from "lucide-react-native/icons/image";
import Leaf from "lucide-react-native/icons/leaf";
import Loader from "lucide-react-native/icons/loader";
import SearchX from "lucide-react-native/icons/search-x";
import Sprout from "lucide-react-native/icons/sprout";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge, type BadgeProps } from "../../../ui/Badge.tsx";
import { Card } from "../../../ui/Card.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { useColors } from "../../../ui/theme.ts";
import { useProductPreviewUri } from "../useProductPreviewUri.ts";

const PRODUCT_ICONS = { orthomosaic: ImageIcon, ndvi: Leaf, plant_count: Sprout, weeds: Flower };
const MIN_CARD_WIDTH = 136;

function getStatusBadge({ status, progress, stats }: Product): BadgeProps {
  if (stats.noResultReason) return { label: "No result", icon: SearchX, tone: "warning" };
  switch (status) {
    case "queued":
      return { label: "Queued", icon: Clock, tone: "neutral" };
    case "processing":
      return {
        label: `Processing ${Math.floor(progress?.progressPct ?? 0)}%`,
        icon: Loader,
        tone: "info",
      };
    case "ready":
      return { label: "Ready", icon: Check, tone: "success" };
    case "failed":
      return { label: "Failed", icon: TriangleAlert, tone: "danger" };
  }
}

function describeFinding({ stats }: Product, units: Units): string | null {
  if (stats.noResultReason) return NO_RESULT_TEXTS[stats.noResultReason].title;
  if (stats.meanNdvi !== undefined) return `Mean ${stats.meanNdvi.toFixed(2)}`;
  if (stats.plantsPerAcre !== undefined)
    return formatPopulation(stats.plantsPerAcre, units).replace(" plants", "");
  if (stats.weedCount !== undefined) return formatCount(stats.weedCount, "weed");
  return stats.gsdCm === undefined ? null : formatQuantity(getGsdQuantity(stats.gsdCm));
}

export function ProductCard({ product }: { product: Product }): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { units } = useSettings();
  const { fontScale } = useWindowDimensions();
  const previewUri = useProductPreviewUri(product);
  const { fieldId, missionId, type: productType } = product;
  const isReady = product.status === "ready";
  const Icon = PRODUCT_ICONS[productType];
  return (
    <Card
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
      onPress={
        isReady
          ? () => navigation.navigate("MapViewer", { fieldId, missionId, productType })
          : undefined
      }
    >
      <View style={[styles.preview, { backgroundColor: colors.primaryMuted }]}>
        {previewUri ? (
          <Image source={{ uri: previewUri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon size={28} color={colors.placeholder} />
        )}
      </View>
      <Column gap={4} style={styles.details}>
        <AppText variant="bodyStrong">{getProductName(product)}</AppText>
        <Row gap={4} isSpread isWrapping>
          {isReady && (
            <AppText variant="caption" color="textSecondary">
              {describeFinding(product, units)}
            </AppText>
          )}
          <Badge {...getStatusBadge(product)} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  preview: { height: 86, alignItems: "center", justifyContent: "center" },
  details: { padding: 10, paddingTop: 8 },
});
