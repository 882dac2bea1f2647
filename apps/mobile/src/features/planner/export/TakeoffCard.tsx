import { formatCoordinates } from "@cropmap/contracts/formatting";
import type { LatLng } from "@cropmap/geo";
import type { Polygon } from "geojson";
import type { ReactElement } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { Card } from "../../../ui/Card.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { FieldThumbnail } from "../../fields/FieldThumbnail.tsx";

interface TakeoffCardProps {
  boundary: Polygon;
  homePoint: LatLng;
}

export function TakeoffCard({ boundary, homePoint }: TakeoffCardProps): ReactElement {
  return (
    <Card>
      <Row gap={14}>
        <FieldThumbnail boundary={boundary} homePoint={homePoint} size={104} />
        <Column isFlexible gap={2}>
          <AppText role="heading" variant="heading">
            Take off here
          </AppText>
          <AppText variant="subtitle" selectable>
            {formatCoordinates(homePoint)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Heights are measured from this spot. For another spot, move home and export again.
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
