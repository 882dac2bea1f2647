import { isThisYear } from "date-fns/isThisYear";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { ActionMenu } from "../../../ui/ActionMenu.tsx";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { formatDateTime, formatShortDate } from "../../../ui/dates.ts";
import { Row } from "../../../ui/Stack.tsx";
import { useColors } from "../../../ui/theme.ts";
import { Touchable } from "../../../ui/Touchable.tsx";
import { describePlan, getMissionBadge } from "./mission-description.ts";
import { isInProgress } from "./mission-state.ts";
import type { MissionSummary } from "./mission-store.ts";
import { useMissionActions } from "./useMissionActions.ts";

export function MissionRow({ mission }: { mission: MissionSummary }): ReactElement {
  const colors = useColors();
  const { units } = useSettings();
  const actions = useMissionActions(mission);
  const [primaryAction] = actions;
  const timestamp = mission.flownAt ?? mission.createdAt;
  const title = isThisYear(timestamp) ? formatDateTime(timestamp) : formatShortDate(timestamp);
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        accessibilityHint={primaryAction.label}
        onPress={primaryAction.onPress}
        style={styles.summary}
      >
        <Row isSpread isWrapping gap={4}>
          <AppText variant="bodyStrong">{title}</AppText>
          <Badge {...getMissionBadge(mission)} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {describePlan(mission, units)}
        </AppText>
        {isInProgress(mission) && (
          <Row gap={2}>
            <AppText variant="captionStrong" color="primary">
              {primaryAction.label}
            </AppText>
            <ChevronRight size={14} color={colors.primary} />
          </Row>
        )}
      </Touchable>
      <ActionMenu
        title={title}
        actions={actions}
        buttonLabel="Mission actions"
        buttonVariant="plain"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 2 },
  summary: { flex: 1, gap: 2, paddingLeft: 14, paddingVertical: 12 },
});
