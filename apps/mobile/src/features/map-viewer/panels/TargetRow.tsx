import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { MAP_COLORS, RADIUS, TOUCH_TARGET } from "../../../ui/theme.ts";
import { Touchable } from "../../../ui/Touchable.tsx";
import { TARGET_COLORS } from "../layers/layer-sources.ts";
import { describeTarget, getTargetName, type Target } from "../layers/targets.ts";
import type { ViewerActions } from "../viewer-actions.ts";

interface TargetRowProps {
  target: Target;
  actions: ViewerActions;
}

export function TargetRow({ target, actions }: TargetRowProps): ReactElement {
  const { units } = useSettings();
  const name = getTargetName(target);
  return (
    <Row>
      <Touchable style={styles.summary} onPress={() => actions.showTarget(target)}>
        <View aria-hidden style={[styles.rank, { backgroundColor: TARGET_COLORS[target.kind] }]}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.rankText}>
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
