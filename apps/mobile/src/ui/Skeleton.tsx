import type { ReactElement } from "react";
import { View } from "react-native";
import { Column } from "./Stack.tsx";
import { RADIUS, useColors } from "./theme.ts";

interface SkeletonProps {
  /** The heights of the content's blocks, top to bottom. */
  blockHeights: number[];
}

export function Skeleton({ blockHeights }: SkeletonProps): ReactElement {
  const colors = useColors();
  return (
    <Column accessible aria-label="Loading" aria-busy gap={10}>
      {blockHeights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.neutralFill }}
        />
      ))}
    </Column>
  );
}
