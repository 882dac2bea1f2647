import {
  formatCoordinates,
  formatCount,
  formatPatchArea,
  formatPopulation,
} from "@cropmap/contracts/formatting";
import type { PlantCount, PopulationCell } from "@cropmap/contracts/plant-count";
import { sortBy } from "es-toolkit";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useMemo, useState } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { findTappedCell } from "../selection/readings.ts";
import type { Tap } from "../selection/selection.ts";
import { EvidencePhoto } from "./EvidencePhoto.tsx";

interface EvidenceSheetProps {
  productId: string;
  /** Must have a cell. */
  plantCount: PlantCount;
  tap: Tap | null;
  onClose: () => void;
}

/** Starts at the photo of the tapped cell, or else of the cell with the median population. */
export function EvidenceSheet({
  productId,
  plantCount,
  tap,
  onClose,
}: EvidenceSheetProps): ReactElement {
  const cells = useMemo(() => sortBy(plantCount.cells, ["plantsPerAcre"]), [plantCount]);
  const [cellIndex, setCellIndex] = useState(() => {
    const tappedCell = tap && findTappedCell(plantCount, tap);
    return tappedCell ? cells.indexOf(tappedCell) : Math.floor(cells.length / 2);
  });
  return (
    <ModalSheet
      title="Counted plants"
      onClose={onClose}
      footer={
        <Row>
          <IconButton
            variant="muted"
            icon={ChevronLeft}
            label="Thinner stand"
            isDisabled={cellIndex === 0}
            onPress={() => setCellIndex(cellIndex - 1)}
          />
          <CellSummary cell={cells[cellIndex]} />
          <IconButton
            variant="muted"
            icon={ChevronRight}
            label="Thicker stand"
            isDisabled={cellIndex === cells.length - 1}
            onPress={() => setCellIndex(cellIndex + 1)}
          />
        </Row>
      }
    >
      <EvidencePhoto productId={productId} cellId={cells[cellIndex].id} />
    </ModalSheet>
  );
}

function CellSummary({ cell }: { cell: PopulationCell }): ReactElement {
  const { units } = useSettings();
  const area = formatPatchArea(cell.examinedAreaM2, units);
  return (
    <Column isFlexible>
      <AppText variant="heading" isCentered isTabular>
        {formatPopulation(cell.plantsPerAcre, units)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {`${formatCount(cell.plantCount, "plant")} on ${area}\n${formatCoordinates(cell)}`}
      </AppText>
    </Column>
  );
}
