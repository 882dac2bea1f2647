import type { Field } from "@cropmap/contracts/field";
import { formatCoordinates } from "@cropmap/contracts/formatting";
import type { LatLng } from "@cropmap/geo";
import type { ReactElement } from "react";
import { AppText } from "../../ui/AppText.tsx";
import { Card } from "../../ui/Card.tsx";
import { Column, Row } from "../../ui/Stack.tsx";
import { NotePositionThumbnail } from "./NotePositionThumbnail.tsx";

export function NotePositionCard({
  field,
  position,
}: {
  field: Field;
  position: LatLng;
}): ReactElement {
  return (
    <Card>
      <Row gap={12}>
        <NotePositionThumbnail boundary={field.boundary} position={position} size={72} />
        <Column gap={2} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {field.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" selectable>
            {formatCoordinates(position)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
