import { formatNumber } from "@cropmap/contracts/formatting";
import Navigation from "lucide-react-native/icons/navigation";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Button } from "../../../ui/Button.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { MAP_COLORS, RADIUS, TOUCH_TARGET } from "../../../ui/theme.ts";
import { Touchable } from "../../../ui/Touchable.tsx";
import { TARGET_COLORS } from "../layers/layer-sources.ts";
import { describeTarget, getTargetName, type Target } from "../layers/targets.ts";
import type { Viewer } from "../useViewer.ts";

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 20;

interface TargetListProps {
  viewer: Viewer;
  /** By rank. */
  targets: Target[];
}

export function TargetList({ viewer: { actions }, targets }: TargetListProps): ReactElement {
  const { units } = useSettings();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(targets.length, rowCount + ROWS_PER_PAGE);

  function renderTarget(target: Target): ReactElement {
    const name = getTargetName(target);
    return (
      <Row key={target.rank}>
        <Touchable style={styles.summary} onPress={() => actions.showTarget(target)}>
          <View aria-hidden style={[styles.rank, { backgroundColor: TARGET_COLORS[target.kind] }]}>
            <AppText variant="captionStrong" style={styles.rankText}>
              {target.rank}
            </AppText>
          </View>
          <Column isFlexible>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {describeTarget(target, units)}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          variant="muted"
          icon={Navigation}
          label={`Navigate to ${name.toLowerCase()}`}
          onPress={() => actions.navigateTo(target)}
        />
      </Row>
    );
  }

  return (
    <Column gap={8}>
      {targets.slice(0, rowCount).map(renderTarget)}
      {nextRowCount > rowCount && (
        <Button
          variant="secondary"
          isCompact
          label={`Show ${formatNumber(nextRowCount - rowCount)} more`}
          onPress={() => setRowCount(nextRowCount)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET.minimum,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  rank: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: MAP_COLORS.label,
    borderRadius: RADIUS.pill,
  },
  rankText: { color: MAP_COLORS.label },
});
