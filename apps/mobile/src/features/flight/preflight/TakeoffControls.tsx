import type { PropsWithChildren, ReactElement } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { useLiveState } from "../FlightContext.ts";
import type { Takeoff } from "./useTakeoff.ts";

/** Shows `children`, the buttons that request a take-off, except while one is pending. */
export function TakeoffControls({
  takeoff,
  children,
}: PropsWithChildren<{ takeoff: Takeoff }>): ReactElement {
  const isStartingMotors = useLiveState(({ flight }) => flight !== null);
  if (takeoff.isPending) {
    const uploadLabel = takeoff.isCanceled ? "Canceling the take-off" : "Sending the route";
    return (
      <ButtonRow>
        <Button
          label={isStartingMotors ? "Starting the motors" : uploadLabel}
          isLoading
          onPress={takeoff.requestTakeoff}
        />
        {!isStartingMotors && !takeoff.isCanceled && (
          <Button variant="secondary" label="Cancel" onPress={takeoff.cancelTakeoff} />
        )}
      </ButtonRow>
    );
  }
  return (
    <>
      {takeoff.failureMessage && (
        <ModalSheet
          title="The drone didn't take off"
          onClose={takeoff.dismissFailure}
          footer={<Button label="OK" onPress={takeoff.dismissFailure} />}
        >
          <AppText color="textSecondary">{takeoff.failureMessage}</AppText>
        </ModalSheet>
      )}
      {children}
    </>
  );
}
