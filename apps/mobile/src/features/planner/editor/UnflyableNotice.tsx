import { formatHeight } from "@cropmap/contracts/formatting";
import { findFlyableAlternatives } from "@cropmap/flight-planning";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import type { PlanDraft } from "./usePlanDraft.ts";

/** Says why the settings cannot be flown, and offers the nearest ones that can. */
export function UnflyableNotice({ draft }: { draft: PlanDraft }): ReactElement {
  const { units } = useSettings();
  const { altitudeM, frontOverlapPct } = findFlyableAlternatives(draft.settings);
  return (
    <>
      <Banner tone="danger" title="The camera can't shoot this fast" />
      <ButtonRow>
        <Button
          variant="secondary"
          label={`Fly at ${formatHeight(altitudeM, units)}`}
          onPress={() => draft.changeSettings({ altitudeM })}
        />
        <Button
          variant="secondary"
          label={`Front overlap ${frontOverlapPct}%`}
          onPress={() => draft.changeSettings({ frontOverlapPct })}
        />
      </ButtonRow>
    </>
  );
}
