import type { ReactNode } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { Column } from "../../../ui/Stack.tsx";
import { PagedList } from "../../fields/detail/PagedList.tsx";
import type { MissionSummary } from "./mission-store.ts";
import { MissionRow } from "./MissionRow.tsx";

interface MissionListProps {
  title: string;
  missions: MissionSummary[];
}

/** Renders nothing if `missions` is empty. */
export function MissionList({ title, missions }: MissionListProps): ReactNode {
  if (missions.length === 0) return null;
  return (
    <Column gap={8}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <PagedList items={missions} itemName="mission">
        {(shownMissions) => (
          <ListCard>
            {shownMissions.map((mission) => (
              <MissionRow key={mission.id} mission={mission} />
            ))}
          </ListCard>
        )}
      </PagedList>
    </Column>
  );
}
