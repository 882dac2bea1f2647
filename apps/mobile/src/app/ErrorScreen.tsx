import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ErrorState } from "../ui/ErrorState.tsx";
import { Screen } from "../ui/Screen.tsx";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="The app ran into a problem"
        message="Your saved fields, photos and notes are safe. If the drone is in the air, keep it in sight; the controller can bring it home."
        retryLabel="Reopen the app"
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
