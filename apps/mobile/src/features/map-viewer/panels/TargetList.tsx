import { formatNumber } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { Button } from "../../../ui/Button.tsx";
import { Column } from "../../../ui/Stack.tsx";
import type { Target } from "../layers/targets.ts";
import type { Viewer } from "../useViewer.ts";
import { TargetRow } from "./TargetRow.tsx";

const MAX_ROW_COUNT = 5;

interface TargetListProps {
  viewer: Viewer;
  /** By rank. */
  targets: Target[];
}

/** The largest targets. `TargetSheet` lists all. */
export function TargetList({ viewer: { actions }, targets }: TargetListProps): ReactElement {
  return (
    <Column gap={8}>
      {targets.slice(0, MAX_ROW_COUNT).map((target) => (
        <TargetRow key={target.rank} target={target} actions={actions} />
      ))}
      {targets.length > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={`Show all ${formatNumber(targets.length)}`}
          onPress={() => actions.openSheet("targets")}
        />
      )}
    </Column>
  );
}
