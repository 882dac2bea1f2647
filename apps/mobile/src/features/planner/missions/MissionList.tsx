import type { Field } from "@cropmap/contracts/field";
import { formatCount } from "@cropmap/contracts/formatting";
import { type ReactNode, useState } from "react";
import { missions } from "../../../database/schema/missions.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { QueryView } from "../../../ui/QueryView.tsx";
import { Column } from "../../../ui/Stack.tsx";
import { listMissionSummaries, type MissionSummary } from "./mission-store.ts";
import { MissionRow } from "./MissionRow.tsx";

/** Older missions are collapsed once their maps are ready. */
const RECENT_MISSION_COUNT = 3;

/** A field's saved plans and flights. Renders nothing if it has none. */
export function MissionList({ field }: { field: Pick<Field, "id"> }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useDatabaseQuery({
    queryKey: ["mission-summaries", field.id],
    tables: [missions],
    read: (database) => listMissionSummaries(database, field.id),
  });

  function renderMissions(summaries: MissionSummary[]): ReactNode {
    if (summaries.length === 0) return null;
    const shown = summaries.filter(
      ({ status }, index) => isExpanded || index < RECENT_MISSION_COUNT || status !== "done",
    );
    const hiddenCount = summaries.length - shown.length;
    return (
      <Column gap={8}>
        <AppText role="heading" variant="heading">
          Missions
        </AppText>
        <ListCard>
          {shown.map((mission) => (
            <MissionRow key={mission.id} mission={mission} />
          ))}
        </ListCard>
        {hiddenCount > 0 && (
          <Button
            variant="text"
            isCompact
            label={`Show ${formatCount(hiddenCount, "older mission")}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    );
  }

  return (
    <QueryView query={query} subject="the missions" skeletonHeights={[88]}>
      {renderMissions}
    </QueryView>
  );
}
