import { formatCoordinates, formatFieldArea } from "@cropmap/contracts/formatting";
import { getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { memo, type ReactElement } from "react";
import { ListCard } from "../../ui/Card.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { useColors } from "../../ui/theme.ts";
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
  const colors = useColors();
  const { name, boundary, areaHa, isDuplicate } = candidate;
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
        subtitle={`${formatFieldArea(areaHa)}\n${detail}`}
        trailing={
          isSelected ? (
            <CircleCheck size={30} color={colors.surface} fill={colors.primary} />
          ) : (
            <Circle size={28} color={colors.placeholder} />
          )
        }
        onPress={() => onToggle(candidate)}
      />
    </ListCard>
  );
});
