import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { ActionMenu } from "../../../ui/ActionMenu.tsx";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { formatDateTime } from "../../../ui/dates.ts";
import { Row } from "../../../ui/Stack.tsx";
import { Touchable } from "../../../ui/Touchable.tsx";
import { describePlan, getMissionBadge } from "./mission-description.ts";
import type { MissionSummary } from "./mission-store.ts";
import { useMissionActions } from "./useMissionActions.ts";

export function MissionRow({ mission }: { mission: MissionSummary }): ReactElement {
  const { units } = useSettings();
  const actions = useMissionActions(mission);
  const title = formatDateTime(mission.flownAt ?? mission.createdAt);
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        accessibilityHint={actions[0].label}
        onPress={actions[0].onPress}
        style={styles.summary}
      >
        <Row isSpread isWrapping gap={4}>
          <AppText variant="bodyStrong">{title}</AppText>
          <Badge {...getMissionBadge(mission)} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {describePlan(mission, units)}
        </AppText>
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
