import { eq } from "drizzle-orm";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { products } from "../../../database/schema/products.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Card } from "../../../ui/Card.tsx";
import { formatDateTime } from "../../../ui/dates.ts";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { chooseCoverProduct } from "../../fields/cover-product.ts";
import { FieldThumbnail } from "../../fields/FieldThumbnail.tsx";
import { useField } from "../../fields/useField.ts";
import { describeUpload, type UploadStatus } from "./upload-description.ts";
import { UploadCardActions } from "./UploadCardActions.tsx";

const THUMBNAIL_SIZE = 52;

export const UploadCard = memo(function UploadCard(status: UploadStatus): ReactElement {
  const { missionId, fieldId, fieldName, flownAt } = status.summary;
  const { data: field } = useField(fieldId);
  const { data: missionProducts = [] } = useDatabaseQuery({
    queryKey: ["upload-products", missionId],
    tables: [products],
    read: (database) => database.select().from(products).where(eq(products.missionId, missionId)),
  });
  const description = describeUpload(status, missionProducts);

  return (
    <Card>
      <Row gap={12}>
        <View style={styles.thumbnail}>
          {field && (
            <FieldThumbnail
              boundary={field.boundary}
              size={THUMBNAIL_SIZE}
              product={chooseCoverProduct(missionProducts)}
            />
          )}
        </View>
        <Row gap={4} isFlexible isSpread isWrapping>
          <Column style={styles.title}>
            <AppText role="heading" variant="heading" numberOfLines={3}>
              {fieldName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatDateTime(flownAt)}
            </AppText>
          </Column>
          <View>
            <Badge {...description.badge} />
          </View>
        </Row>
      </Row>
      <Column gap={8}>
        {description.progressPct !== null && (
          <ProgressBar label={`${fieldName} progress`} progressPct={description.progressPct} />
        )}
        <Row gap={4} isSpread isWrapping>
          <AppText variant="captionStrong" isTabular>
            {description.headline}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description.detail}
          </AppText>
        </Row>
        {description.explanation ? (
          <AppText variant="caption" color="textSecondary">
            {description.explanation}
          </AppText>
        ) : null}
      </Column>
      {description.importNotice && <Banner {...description.importNotice} />}
      <UploadCardActions
        {...status}
        hasReadyProduct={missionProducts.some((product) => product.status === "ready")}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, alignSelf: "flex-start" },
  title: { maxWidth: "100%" },
});
