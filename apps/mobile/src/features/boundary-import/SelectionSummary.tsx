import { formatArea, formatCount, formatNumber } from "@cropmap/contracts/formatting";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useSettings } from "../../account/AccountContext.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Banner } from "../../ui/Banner.tsx";
import { Button } from "../../ui/Button.tsx";
import { Column, Row } from "../../ui/Stack.tsx";
import type { FieldCandidate, ImportPreview } from "./boundary-file.ts";

interface SelectionSummaryProps {
  preview: ImportPreview;
  selected: FieldCandidate[];
  onSelect: (selected: FieldCandidate[]) => void;
}

export function SelectionSummary({
  preview: { candidates, rejectedFields },
  selected,
  onSelect,
}: SelectionSummaryProps): ReactElement {
  const { units } = useSettings();
  const isAllSelected = selected.length === candidates.length;
  const selectedAreaHa = sumBy(selected, ({ areaHa }) => areaHa);
  return (
    <Column gap={12}>
      {rejectedFields.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(rejectedFields.length, "field")} can't be imported`}
          message={
            candidates.length > 0
              ? "See why at the end of the list."
              : "Fix the file in your farm software, and export it again."
          }
        />
      )}
      {candidates.length > 1 && (
        <Row isSpread isWrapping>
          <AppText variant="bodyStrong">
            {`${formatNumber(selected.length)} of ${formatNumber(candidates.length)} · ${formatArea(selectedAreaHa, units)}`}
          </AppText>
          <Button
            variant="secondary"
            isCompact
            label={isAllSelected ? "Select none" : "Select all"}
            onPress={() => onSelect(isAllSelected ? [] : candidates)}
          />
        </Row>
      )}
    </Column>
  );
}
