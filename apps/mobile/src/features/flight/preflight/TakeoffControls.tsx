import type { ReactElement } from "react";
import { Banner } from "../../../ui/Banner.tsx";
import { Button, type ButtonProps, ButtonRow } from "../../../ui/Button.tsx";
import { useLiveState } from "../FlightContext.ts";
import type { Takeoff } from "./useTakeoff.ts";

interface TakeoffControlsProps extends Pick<
  ButtonProps,
  "label" | "icon" | "disabledReason" | "isDisabled"
> {
  takeoff: Takeoff;
}

export function TakeoffControls({ takeoff, ...buttonProps }: TakeoffControlsProps): ReactElement {
  const isStartingMotors = useLiveState(({ flight }) => flight !== null);
  if (takeoff.isPending) {
    return (
      <ButtonRow>
        <Button
          label={isStartingMotors ? "Starting the motors" : "Sending the route"}
          isLoading
          onPress={takeoff.requestTakeoff}
        />
        {!isStartingMotors && (
          <Button variant="secondary" label="Cancel" onPress={takeoff.cancelTakeoff} />
        )}
      </ButtonRow>
    );
  }
  return (
    <>
      {takeoff.failureMessage && (
        <Banner tone="danger" title="The drone didn't take off" message={takeoff.failureMessage} />
      )}
      <Button {...buttonProps} onPress={takeoff.requestTakeoff} />
    </>
  );
}
