import {
  formatCompassPoint,
  formatDistance,
  formatNumber,
  formatPatchArea,
} from "@cropmap/contracts/formatting";
import Check from "lucide-react-native/icons/check";
import Navigation from "lucide-react-native/icons/navigation-2";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { useSettings } from "../../../account/AccountContext.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import { usePermission } from "../../../services/usePermission.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { RADIUS, TEXT_STYLES, useColors } from "../../../ui/theme.ts";
import { getTargetName, type Target } from "../layers/targets.ts";
import { calculateCourse, type Course, type Guidance } from "./guidance.ts";
import type { ScoutLocation } from "./useScoutLocation.ts";

interface GuidancePanelProps {
  guidance: Guidance;
  location: ScoutLocation;
  onStop: () => void;
}

export const MAX_GUIDANCE_FONT_SCALE = 1.3;
const ICON_SIZE = 40;

/** Once per target, although GPS noise crosses the arrival radius repeatedly. */
function useArrivalFeedback(target: Target, hasArrived: boolean): void {
  const { haptics } = useServices();
  const reachedTarget = useRef<Target | null>(null);
  useEffect(() => {
    if (!hasArrived || reachedTarget.current === target) return;
    reachedTarget.current = target;
    haptics.playPattern("success");
    AccessibilityInfo.announceForAccessibility(`You've arrived at ${getTargetName(target)}`);
  }, [haptics, target, hasArrived]);
}

export function GuidancePanel({ guidance, location, onStop }: GuidancePanelProps): ReactElement {
  const { units } = useSettings();
  const { wakeLock } = useServices();
  const { fix } = useSnapshot(location);
  const { target, targetCount } = guidance;
  const course = fix && calculateCourse(fix, target);
  const title = `${getTargetName(target)} of ${formatNumber(targetCount)}`;
  const accuracy = fix ? ` · GPS within ${formatDistance(fix.accuracyM, units)}` : "";
  useArrivalFeedback(target, course?.hasArrived ?? false);
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);

  return (
    <Row gap={0}>
      <CourseIndicator course={course} location={location} />
      <Column isFlexible>
        <View style={styles.course}>
          {course ? <CourseText course={course} /> : <MissingFixText />}
        </View>
        <Row gap={0}>
          <Column isFlexible>
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
            >
              {title}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
            >
              {formatPatchArea(target.areaM2, units) + accuracy}
            </AppText>
          </Column>
          <IconButton variant="muted" icon={X} label="Stop navigating" onPress={onStop} />
        </Row>
      </Column>
    </Row>
  );
}

function CourseText({ course }: { course: Course }): ReactElement {
  const { units } = useSettings();
  if (course.hasArrived) return <AppText variant="title">You've arrived</AppText>;
  return (
    <AppText variant="display" isTabular>
      {formatDistance(course.distanceM, units)}
      <AppText variant="heading" color="textSecondary" isTabular>
        {` ${formatCompassPoint(course.bearingDeg)} ${Math.round(course.bearingDeg) % 360}°`}
      </AppText>
    </AppText>
  );
}

function MissingFixText(): ReactElement {
  const isDenied = usePermission("location").status === "denied";
  return <AppText variant="title">{isDenied ? "Turn on location" : "Finding you…"}</AppText>;
}

interface CourseIndicatorProps {
  course: Course | null;
  location: ScoutLocation;
}

function CourseIndicator({ course, location }: CourseIndicatorProps): ReactElement {
  const colors = useColors();
  const { headingDeg } = useSnapshot(location);
  if (!course) {
    return (
      <View style={[styles.indicator, { backgroundColor: colors.neutralFill }]}>
        <SatelliteDish size={ICON_SIZE} color={colors.neutral} />
      </View>
    );
  }
  if (course.hasArrived) {
    return (
      <View style={[styles.indicator, { backgroundColor: colors.accent }]}>
        <Check size={ICON_SIZE} color={colors.onAccent} />
      </View>
    );
  }
  const turnDeg = (Math.round(course.bearingDeg) - (headingDeg ?? 0) + 360) % 360;
  return (
    <View style={[styles.indicator, { backgroundColor: colors.primary }]}>
      {headingDeg === null && (
        <AppText
          variant="captionStrong"
          color="onPrimary"
          allowFontScaling={false}
          style={styles.north}
        >
          N
        </AppText>
      )}
      <View testID="course-arrow" style={{ transform: [{ rotate: `${turnDeg}deg` }] }}>
        <Navigation
          size={ICON_SIZE}
          strokeWidth={0.75}
          color={colors.onPrimary}
          fill={colors.onPrimary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 72,
    height: 72,
    marginRight: 12,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  course: { minHeight: TEXT_STYLES.display.lineHeight, justifyContent: "flex-end" },
  north: { position: "absolute", top: 1 },
});
