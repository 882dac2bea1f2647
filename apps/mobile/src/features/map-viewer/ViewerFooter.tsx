import Check from "lucide-react-native/icons/check";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Navigation from "lucide-react-native/icons/navigation";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactElement } from "react";
import { Button, type ButtonProps, ButtonRow } from "../../ui/Button.tsx";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import { listTargets } from "./layers/layer-data.ts";
import { EvidenceButton } from "./panels/EvidenceButton.tsx";
import type { Viewer } from "./useViewer.ts";

function getGuidanceButton({ state: { guidance }, layer, actions }: Viewer): ButtonProps | null {
  const onPress = actions.navigateToNearest;
  if (guidance?.remainingTargets.length === 0) {
    return { label: "Finish", icon: Check, onPress: actions.stopGuidance };
  }
  if (guidance) return { label: `Next ${guidance.target.kind}`, icon: SkipForward, onPress };
  const kind = listTargets(layer).at(0)?.kind;
  return kind ? { label: `Nearest ${kind}`, icon: Navigation, onPress } : null;
}

export function ViewerFooter({ viewer }: { viewer: Viewer }): ReactElement {
  const isLandscape = useIsLandscape();
  const { state, product, layer, actions } = viewer;
  if (state.isPlacingNote) {
    return <Button variant="secondary" label="Cancel" onPress={actions.cancelNotePlacement} />;
  }
  // Two buttons with icons do not fit into the side panel.
  const noteIcon = isLandscape ? undefined : MapPinPlus;
  const guidanceButton = getGuidanceButton(viewer);
  return (
    <ButtonRow>
      <Button label="Add note" icon={noteIcon} onPress={actions.addNote} />
      {guidanceButton && <Button variant="secondary" {...guidanceButton} />}
      {!guidanceButton && product && layer?.type === "plant_count" && (
        <EvidenceButton
          productId={product.id}
          plantCount={layer.plantCount}
          tap={state.selection?.type === "point" ? state.selection : null}
        />
      )}
    </ButtonRow>
  );
}
