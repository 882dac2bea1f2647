import { isFlyable, type PlannedMission } from "@cropmap/flight-planning";
import type { ReactElement } from "react";
import type { MenuAction } from "../../../ui/ActionMenu.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { HomeNotice } from "./HomeNotice.tsx";
import { UnflyableNotice } from "./UnflyableNotice.tsx";
import type { HomePoint } from "./useHomePoint.ts";
import type { PlanDraft } from "./usePlanDraft.ts";

interface PlannerFooterProps {
  draft: PlanDraft;
  home: HomePoint;
  mission: PlannedMission | null;
  primaryAction: MenuAction;
  isSaving: boolean;
  /** False if this device can neither fly the selected drone nor export for it. */
  isDroneSupported: boolean;
  onDronePress: () => void;
}

/** The primary action, below the most urgent notice. */
export function PlannerFooter({
  draft,
  home,
  mission,
  primaryAction,
  isDroneSupported,
  onDronePress,
  isSaving,
}: PlannerFooterProps): ReactElement {
  if (!isFlyable(draft.settings)) return <UnflyableNotice draft={draft} />;
  // `HomeNotice` then says why the primary action is disabled.
  const isAskingForHome = home.status === "denied" || home.status === "no_fix";
  return (
    <>
      {isDroneSupported || isAskingForHome ? (
        <HomeNotice home={home} mission={mission} />
      ) : (
        <Banner
          tone="warning"
          title="This drone and controller can't fly a plan from this phone."
          onPress={onDronePress}
        />
      )}
      <Button
        {...primaryAction}
        isLoading={isSaving}
        isDisabled={Boolean(primaryAction.disabledReason)}
        disabledReason={isAskingForHome ? null : primaryAction.disabledReason}
      />
    </>
  );
}
