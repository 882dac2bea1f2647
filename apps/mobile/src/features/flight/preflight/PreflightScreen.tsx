import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { Checklist } from "./Checklist.tsx";
import { TakeoffGuard } from "./TakeoffGuard.tsx";

export function PreflightScreen({ route }: ScreenProps<"Preflight">): ReactElement {
  return (
    <TakeoffGuard missionId={route.params.missionId}>
      {(record) => <Checklist record={record} />}
    </TakeoffGuard>
  );
}
