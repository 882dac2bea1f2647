import { formatCoordinates } from "@cropmap/contracts/formatting";
import { getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import { memo, type ReactElement } from "react";
import { ListCard } from "../../ui/Card.tsx";
import { CheckMark } from "../../ui/CheckMark.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { describeCropAndArea } from "../fields/field-description.ts";
import { FieldThumbnail } from "../fields/FieldThumbnail.tsx";
import type { FieldCandidate } from "./boundary-file.ts";

interface CandidateCardProps {
  candidate: FieldCandidate;
  isSelected: boolean;
  onToggle: (candidate: FieldCandidate) => void;
}

export const CandidateCard = memo(function CandidateCard({
  candidate,
  isSelected,
  onToggle,
}: CandidateCardProps): ReactElement {
  const { name, boundary, isDuplicate } = candidate;
  const detail = isDuplicate
    ? "Already in your fields"
    : formatCoordinates(getBoundsCenter(getPolygonBounds(boundary)));
  return (
    <ListCard>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<FieldThumbnail boundary={boundary} size={64} />}
        title={name}
        subtitle={`${describeCropAndArea(candidate)}\n${detail}`}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={() => onToggle(candidate)}
      />
    </ListCard>
  );
});
