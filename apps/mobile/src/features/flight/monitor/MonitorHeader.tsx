import Radio from "lucide-react-native/icons/radio";
import Satellite from "lucide-react-native/icons/satellite";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getCurrentStatus } from "../../../drone/live-state.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { BackButton } from "../../../ui/BackButton.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { FLOATING_SHADOW, MAP_COLORS, RADIUS, TOUCH_TARGET, useColors } from "../../../ui/theme.ts";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { useLiveState } from "../FlightContext.ts";
import { type FlightAlert, getFlightAlert } from "./flight-alerts.ts";
import { describeFlightState } from "./flight-description.ts";
import { MAX_FONT_SCALE } from "./font-scale.ts";

function StatePill(): ReactElement {
  const colors = useColors();
  const stateText = useLiveState(describeFlightState);
  const isOnRoute = useLiveState(
    ({ flight, link }) => link === "connected" && flight?.state.phase === "on_route",
  );
  const reception = useLiveState((live) => {
    const status = getCurrentStatus(live);
    return status && { gpsSats: status.gpsSats, signal: status.signalOk ? "Good" : "Weak" };
  });
  return (
    <Row gap={10} style={[styles.pill, { backgroundColor: colors.surface }]}>
      <View
        style={[styles.dot, { backgroundColor: isOnRoute ? colors.success : MAP_COLORS.homePoint }]}
      />
      <Column isFlexible>
        <AppText
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {stateText}
        </AppText>
        {reception && (
          <Row gap={4} isWrapping>
            <Satellite size={14} color={colors.textSecondary} />
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.satellites}
            >
              {reception.gpsSats} satellites
            </AppText>
            <Radio size={14} color={colors.textSecondary} />
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              aria-label={`${reception.signal} signal`}
            >
              {reception.signal}
            </AppText>
          </Row>
        )}
      </Column>
    </Row>
  );
}

function AlertBanner({ tone, icon: Icon, title, message }: FlightAlert): ReactElement {
  const colors = useColors();
  const [backgroundColor, color] =
    tone === "danger" ? [MAP_COLORS.alert, MAP_COLORS.label] : [colors.warningFill, colors.warning];
  return (
    <Row accessible role="alert" gap={10} style={[styles.banner, { backgroundColor }]}>
      <Icon size={24} color={color} />
      <Column isFlexible>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

/** An alert replaces the flight state, since a second row would cover part of the field. */
export const MonitorHeader = memo(function MonitorHeader(): ReactElement {
  const alert = useLiveState(getFlightAlert);
  const isLandscape = useIsLandscape();
  // The landscape map is too narrow for an alert beside the button. Android's back action remains.
  if (alert && isLandscape) return <AlertBanner {...alert} />;
  return (
    <Row style={styles.row}>
      <BackButton variant="floating" />
      <Column isFlexible>{alert ? <AlertBanner {...alert} /> : <StatePill />}</Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  pill: {
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  satellites: { marginRight: 6 },
  banner: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
});
