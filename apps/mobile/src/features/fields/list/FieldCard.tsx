import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { Card } from "../../../ui/Card.tsx";
import { formatShortDate } from "../../../ui/dates.ts";
import { Column, Row } from "../../../ui/Stack.tsx";
import { chooseCoverProduct } from "../cover-product.ts";
import { describeCropAndArea, describeRefreshDate } from "../field-description.ts";
import { FieldThumbnail } from "../FieldThumbnail.tsx";
import { getFieldBadge } from "./field-badge.ts";
import type { FieldSummary } from "./field-summaries.ts";

export const FieldCard = memo(function FieldCard({ field, missions }: FieldSummary): ReactElement {
  const navigation = useNavigation();
  const lastFlownAt = missions.at(0)?.flownAt;
  const coverProduct = missions.map(({ products }) => chooseCoverProduct(products)).find(Boolean);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate("FieldDetail", { fieldId: field.id })}
    >
      <Row gap={14}>
        <FieldThumbnail boundary={field.boundary} size={96} product={coverProduct} />
        <Column gap={2} isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {field.name}
          </AppText>
          <AppText variant="subtitle" color="textSecondary">
            {describeCropAndArea(field)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {lastFlownAt
              ? `Flown ${formatShortDate(lastFlownAt)} · ${describeRefreshDate(field)}`
              : "Not flown yet"}
          </AppText>
          <Row style={styles.badge}>
            <Badge {...getFieldBadge(missions)} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: 12 }, badge: { marginTop: 4 } });
