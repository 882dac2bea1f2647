import {
  ANIMATION_SOURCE,
  type GestureEventHandlerCallbackType,
  type GestureEventsHandlersHookType,
  useBottomSheetInternal,
  useGestureEventsHandlersDefault,
} from "@gorhom/bottom-sheet";
import { useCallback } from "react";

/**
 * A `gestureEventsHandlersHook` that registers a drag which ends exactly on a snap point. The sheet
 * stores its index only when an animation completes, and returns to that index at each layout change.
 */
export function useSheetGestureHandlers(): ReturnType<GestureEventsHandlersHookType> {
  const { handleOnEnd: handleDefaultEnd, ...defaultHandlers } = useGestureEventsHandlersDefault();
  const { animatedPosition, animatedDetentsState, animateToPosition } = useBottomSheetInternal();
  const handleOnEnd = useCallback<GestureEventHandlerCallbackType>(
    (source, payload) => {
      "worklet";
      const position = animatedPosition.get();
      if (animatedDetentsState.get().detents?.includes(position)) {
        // An animation to the current position is skipped. This one completes within the frame.
        animatedPosition.set(position + 1);
        animateToPosition(position, ANIMATION_SOURCE.GESTURE, 0, { duration: 0 });
      }
      handleDefaultEnd?.(source, payload);
    },
    [animatedPosition, animatedDetentsState, animateToPosition, handleDefaultEnd],
  );
  return { ...defaultHandlers, handleOnEnd };
}
