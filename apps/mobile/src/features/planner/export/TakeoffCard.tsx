import { formatCoordinates } from "@cropmap/contracts/formatting";
import type { LatLng } from "@cropmap/geo";
import type { Polygon } from "geojson";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Card } from "../../../ui/Card.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { FieldThumbnail } from "../../fields/FieldThumbnail.tsx";

const MIN_TEXT_WIDTH = 140;

interface TakeoffCardProps {
  boundary: Polygon;
  homePoint: LatLng;
}

export function TakeoffCard({ boundary, homePoint }: TakeoffCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <Row gap={14} isWrapping>
        <FieldThumbnail boundary={boundary} homePoint={homePoint} size={104} />
        <Column
          gap={2}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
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
