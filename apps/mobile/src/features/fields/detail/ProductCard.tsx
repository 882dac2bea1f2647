import type { Product } from "@cropmap/contracts/product";
import { getProductName } from "@cropmap/contracts/product-name";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { Card } from "../../../ui/Card.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { useColors } from "../../../ui/theme.ts";
import { describeFinding, getProductBadge } from "./product-description.ts";
import { ProductPreview } from "./ProductPreview.tsx";

const MIN_CARD_WIDTH = 136;

export function ProductCard({ product }: { product: Product }): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { units } = useSettings();
  const { fontScale } = useWindowDimensions();
  const { fieldId, missionId, type: productType } = product;
  const isReady = product.status === "ready";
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
        <ProductPreview product={product} />
      </View>
      <Column accessible={!isReady} gap={4} style={styles.details}>
        <AppText variant="bodyStrong">{getProductName(product)}</AppText>
        <Row gap={4} isSpread isWrapping>
          {isReady && (
            <AppText variant="caption" color="textSecondary">
              {describeFinding(product, units)}
            </AppText>
          )}
          <Badge {...getProductBadge(product)} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  preview: { height: 86, alignItems: "center", justifyContent: "center" },
  details: { padding: 8, paddingBottom: 10 },
});
