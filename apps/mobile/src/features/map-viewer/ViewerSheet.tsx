import type { ReactNode } from "react";
import { OfflineSheet } from "../offline-maps/OfflineSheet.tsx";
import { EvidenceSheet } from "./evidence/EvidenceSheet.tsx";
import { FlightSheet } from "./FlightSheet.tsx";
import { TargetSheet } from "./panels/TargetSheet.tsx";
import type { Viewer } from "./useViewer.ts";

/** The open modal sheet. It is outside the panel, which a rotation remounts. */
export function ViewerSheet({ viewer }: { viewer: Viewer }): ReactNode {
  const { state, flight, product, layer, actions } = viewer;
  switch (state.sheet) {
    case null:
      return null;
    case "flights":
      return <FlightSheet viewer={viewer} />;
    case "targets":
      return <TargetSheet viewer={viewer} />;
    case "offline":
      return flight && <OfflineSheet flight={flight} onClose={actions.closeSheet} />;
    case "evidence":
      if (!product || layer?.type !== "plant_count") return null;
      return (
        <EvidenceSheet
          productId={product.id}
          plantCount={layer.plantCount}
          tap={state.selection?.type === "point" ? state.selection : null}
          onClose={actions.closeSheet}
        />
      );
  }
}
