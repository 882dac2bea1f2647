import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { Card } from "./Card.tsx";
import { Column, Row } from "./Stack.tsx";
import { RADIUS, useColors } from "./theme.ts";

/** A lower block represents a control or a heading, and a higher one a card. */
const MIN_CARD_HEIGHT = 76;
const CARD_INSET = 30;
const MAX_THUMBNAIL_SIZE = 92;
const LINE_WIDTHS: DimensionValue[] = ["55%", "85%", "40%"];

interface SkeletonProps {
  /** The heights of the content's blocks, top to bottom. */
  blockHeights: number[];
}

export function Skeleton({ blockHeights }: SkeletonProps): ReactElement {
  return (
    <Column accessible aria-label="Loading" aria-busy gap={10}>
      {blockHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Column>
  );
}

function SkeletonBlock({ height }: { height: number }): ReactElement {
  const shapeStyle = [styles.shape, { backgroundColor: useColors().neutralFill }];
  if (height < MIN_CARD_HEIGHT) return <View style={[shapeStyle, { height }]} />;

  const thumbnailSize = Math.min(height - CARD_INSET, MAX_THUMBNAIL_SIZE);
  return (
    <Card style={{ height }}>
      <Row gap={12}>
        <View style={[shapeStyle, { width: thumbnailSize, height: thumbnailSize }]} />
        <Column isFlexible gap={thumbnailSize / 8}>
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} style={[shapeStyle, { width, height: thumbnailSize / 6 }]} />
          ))}
        </Column>
      </Row>
      <View style={[shapeStyle, styles.body]} />
    </Card>
  );
}

const styles = StyleSheet.create({ shape: { borderRadius: RADIUS.input }, body: { flex: 1 } });
