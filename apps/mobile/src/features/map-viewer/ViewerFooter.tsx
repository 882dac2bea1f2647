import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import type { ReactElement } from "react";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import { useSecondaryAction } from "./useSecondaryAction.ts";
import type { Viewer } from "./useViewer.ts";

export function ViewerFooter({ viewer }: { viewer: Viewer }): ReactElement {
  const isLandscape = useIsLandscape();
  const secondaryAction = useSecondaryAction(viewer);
  const { state, actions } = viewer;
  if (state.isPlacingNote)
    return <Button variant="secondary" label="Cancel" onPress={actions.cancelNotePlacement} />;
  // Two buttons with icons do not fit into the side panel.
  const noteIcon = isLandscape && secondaryAction ? undefined : MapPinPlus;
  return (
    <ButtonRow>
      <Button label="Add note" icon={noteIcon} onPress={actions.addNote} />
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </ButtonRow>
  );
}
