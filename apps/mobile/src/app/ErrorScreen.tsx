import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { Button } from "../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../ui/EmptyState.tsx";
import { Screen } from "../ui/Screen.tsx";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="">
      <EmptyState
        illustration={<IconIllustration icon={TriangleAlert} tone="danger" />}
        title="The app ran into a problem"
        message="Your saved fields, photos and notes are safe. If the drone is in the air, keep it in sight; the controller can bring it home."
      >
        <Button label="Reopen the app" icon={RotateCw} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
