import { type Dispatch, type ReactNode, useState } from "react";
import { DragHandle } from "../../../map/DragHandle.tsx";
import { type MapController, useViewport } from "../../../map/map-controller.ts";
import type { BoundaryAction } from "./boundary-draft.ts";
import { type BoundaryHandle, selectTouchableHandles } from "./boundary-handles.ts";

interface BoundaryHandlesProps {
  controller: MapController;
  handles: BoundaryHandle[];
  dispatch: Dispatch<BoundaryAction>;
}

export function BoundaryHandles({
  controller,
  handles,
  dispatch,
}: BoundaryHandlesProps): ReactNode {
  const viewport = useViewport(controller);
  // The list is frozen during a drag, because unmounting the dragged handle would end the gesture.
  const [frozenHandles, setFrozenHandles] = useState<BoundaryHandle[] | null>(null);
  if (!viewport) return null;
  const touchableHandles = frozenHandles ?? selectTouchableHandles(handles, viewport);

  return touchableHandles.map(({ kind, address, position }) => {
    const isMidpoint = kind === "midpoint";
    const label = isMidpoint
      ? `Add a corner after corner ${address.vertexIndex}`
      : `Corner ${address.vertexIndex + 1}`;
    const insertion: BoundaryAction = { type: "insert", address, position };
    return (
      <DragHandle
        key={`${address.ringIndex} ${label}`}
        controller={controller}
        position={position}
        label={label}
        onPress={() => dispatch(isMidpoint ? insertion : { type: "select", address })}
        onDragStart={() => {
          setFrozenHandles(touchableHandles);
          dispatch(isMidpoint ? insertion : { type: "startMove", address });
        }}
        onDrag={(dragPosition) => dispatch({ type: "moveSelected", position: dragPosition })}
        onDragEnd={() => setFrozenHandles(null)}
      />
    );
  });
}
