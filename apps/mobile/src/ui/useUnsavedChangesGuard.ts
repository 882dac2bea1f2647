import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirmation } from "./Confirmation.tsx";

/**
 * Asks before the screen is left by any route, Android's back button included.
 * Call the returned function after a successful save, to leave without the question.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isGuardDisabled.current ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "They haven't been saved yet.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isGuardDisabled.current = true;
  };
}
