import { noop } from "es-toolkit";
import House from "lucide-react-native/icons/house";
import Pause from "lucide-react-native/icons/pause";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import Play from "lucide-react-native/icons/play";
import { memo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { NO_ROUTE_CODE } from "../../../drone/airborne-resume.ts";
import type { FlightPhase } from "../../../drone/flight-state.ts";
import { DroneError } from "../../../drone/sdk-client.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import { useConfirmation } from "../../../ui/Confirmation.tsx";
import { useToast } from "../../../ui/Toast.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { useFlightServices, useLiveState } from "../FlightContext.ts";
import { selectControlState } from "./control-state.ts";
import { MAX_FONT_SCALE } from "./font-scale.ts";

/** A narrower panel fits the three buttons in one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 384;

/** The phases in which an abort sends the drone no command. */
const ABORT_EFFECTS: Partial<Record<FlightPhase, string>> = {
  returning: "The drone keeps flying home.",
  pilot_control: "You stay in control of the drone.",
};

export const FlightControls = memo(function FlightControls(): ReactElement | null {
  const { controller } = useFlightServices();
  const controls = useLiveState(selectControlState);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = !useIsLandscape() && width / fontScale >= MIN_WIDTH_FOR_ICONS;
  if (!controller || !controls) return null;
  const { phase } = controls;
  const isReturnPrimary = !controls.canPause && !controls.canResume && !controls.isPositionLost;

  function showFailure(error: unknown): void {
    const hasNoRoute = error instanceof DroneError && error.code === NO_ROUTE_CODE;
    showToast({
      tone: "danger",
      title: hasNoRoute
        ? "Nothing more can be flown on this battery. Return home."
        : "The drone didn't accept that. Try again.",
    });
  }

  async function confirmAbort(): Promise<void> {
    const effect = ABORT_EFFECTS[phase] ?? "The drone stops and hovers, and you fly it from there.";
    const isConfirmed = await requestConfirmation({
      title: "Abort this mission?",
      message: `${effect} An aborted mission can't be resumed, but its photos can still be made into a map.`,
      confirmLabel: "Abort mission",
      cancelLabel: "Keep flying",
      isDestructive: true,
    });
    if (isConfirmed) controller?.abortMission();
  }

  async function confirmDeclaredLanding(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Is the drone on the ground?",
      message: "The app will stop watching this flight. Your progress is saved.",
      confirmLabel: "Yes, it has landed",
    });
    if (isConfirmed) controller?.declareLanding();
  }

  if (phase === "landed")
    return (
      <Button
        label={controls.hasSaveFailed ? "Trying to save again" : "Checking the photos"}
        disabledReason="Keep the drone switched on"
        isLoading
        onPress={noop}
      />
    );
  if (controls.needsLandingConfirmation)
    return (
      <Button
        label="Land now"
        icon={PlaneLanding}
        onPress={() => controller.confirmLanding().catch(showFailure)}
      />
    );
  if (controls.canDeclareLanding)
    return (
      <Button
        variant="secondary"
        label="The drone has landed"
        icon={PlaneLanding}
        onPress={confirmDeclaredLanding}
      />
    );
  return (
    <>
      {controls.hint && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {controls.hint}
        </AppText>
      )}
      <ButtonRow>
        {phase === "launching" || phase === "on_route" ? (
          <Button
            label="Pause"
            icon={hasIcons ? Pause : undefined}
            isDisabled={!controls.canPause}
            onPress={controller.pauseFlight}
          />
        ) : (
          <Button
            label="Resume"
            icon={hasIcons ? Play : undefined}
            isDisabled={!controls.canResume || controls.isResuming}
            onPress={() => controller.resumeFlight().catch(showFailure)}
          />
        )}
        <Button
          variant={isReturnPrimary ? "primary" : "secondary"}
          label="Return home"
          icon={hasIcons ? House : undefined}
          isDisabled={!controls.canReturnHome}
          onPress={controller.returnHome}
        />
        <Button
          variant="danger"
          label="Abort"
          isDisabled={!controls.canAbort}
          onPress={confirmAbort}
        />
      </ButtonRow>
    </>
  );
});
