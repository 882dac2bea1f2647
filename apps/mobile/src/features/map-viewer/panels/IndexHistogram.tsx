import { formatHexColor } from "@cropmap/contracts/color-ramps";
import { formatNumber } from "@cropmap/contracts/formatting";
import {
  COLOR_STEP_COUNT,
  type IndexStyle,
  listIndexIntervals,
} from "@cropmap/contracts/index-legend";
import type { IndexStatistics } from "@cropmap/contracts/index-summary";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { useColors } from "../../../ui/theme.ts";

const BAR_COUNT = 40;
const MAX_BAR_HEIGHT = 44;

interface IndexHistogramProps {
  statistics: IndexStatistics;
  indexStyle: IndexStyle;
}

/** The distribution of the values, over the colors in which the map draws them. */
export const IndexHistogram = memo(function IndexHistogram({
  statistics,
  indexStyle,
}: IndexHistogramProps): ReactElement {
  const colors = useColors();
  const bars = listIndexIntervals(statistics, indexStyle, BAR_COUNT);
  const maxAreaM2 = Math.max(...bars.map(({ areaM2 }) => areaM2));
  const { min, max } = indexStyle.range;
  const ticks = [min, (min + max) / 2, max].map((value) => formatNumber(value, 2));
  return (
    <Column accessible role="img" aria-label={`Color scale from ${ticks[0]} to ${ticks[2]}`}>
      <Row gap={2} style={styles.bars}>
        {bars.map((bar) => {
          const height = (MAX_BAR_HEIGHT * bar.areaM2) / maxAreaM2;
          const style = [styles.bar, { height, backgroundColor: colors.borderStrong }];
          return <View key={bar.min} style={style} />;
        })}
      </Row>
      <View testID="legend-colors" style={styles.ramp}>
        {listIndexIntervals(statistics, indexStyle, COLOR_STEP_COUNT).map((step) => (
          <Column
            key={step.min}
            isFlexible
            style={{ backgroundColor: formatHexColor(step.color) }}
          />
        ))}
      </View>
      <Row isSpread>
        {ticks.map((tick) => (
          <AppText key={tick} variant="caption" color="textSecondary">
            {tick}
          </AppText>
        ))}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, alignItems: "flex-end", marginTop: -4 },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  ramp: {
    flexDirection: "row",
    height: 10,
    marginBottom: 2,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
    overflow: "hidden",
  },
});
