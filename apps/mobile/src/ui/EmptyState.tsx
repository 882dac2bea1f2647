import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "./AppText.tsx";
import { ButtonRow } from "./Button.tsx";
import { Column } from "./Stack.tsx";
import { RADIUS, type Tone, useColors } from "./theme.ts";
import { useIsLandscape } from "./useIsLandscape.ts";

/** In a lower window, the illustration would push the actions out of view. */
export const MIN_ILLUSTRATED_HEIGHTS = { portrait: 560, landscape: 320 };

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** `children` are the next actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration =
    height / fontScale >= MIN_ILLUSTRATED_HEIGHTS[isLandscape ? "landscape" : "portrait"];
  return (
    <Column gap={20} style={[styles.container, isLandscape && styles.landscape]}>
      {hasIllustration && (
        <View aria-hidden style={styles.centered}>
          {illustration}
        </View>
      )}
      <Column gap={isLandscape ? 12 : 20} style={isLandscape && styles.landscapeContent}>
        <Column gap={8} style={hasIllustration && !isLandscape && styles.text}>
          <AppText
            role="heading"
            variant={isLandscape ? "heading" : "title"}
            isCentered={!isLandscape}
          >
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered={!isLandscape}>
            {message}
          </AppText>
        </Column>
        {isLandscape ? <ButtonRow>{children}</ButtonRow> : <Column gap={8}>{children}</Column>}
      </Column>
    </Column>
  );
}

const CROP_ROWS_PATH = Array.from(
  { length: 10 },
  (_, index) => `M${index * 22 + 8} 0l-26 140`,
).join("");

/** An icon over crop rows. */
export function IconIllustration({
  icon: Icon,
  tone = "success",
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.illustration, styles.centered, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Svg width={180} height={140} style={StyleSheet.absoluteFill}>
        <Path
          d={CROP_ROWS_PATH}
          stroke={colors[tone]}
          strokeOpacity={0.1}
          strokeWidth={8}
          strokeLinecap="square"
        />
      </Svg>
      <View
        style={[
          styles.iconCircle,
          styles.centered,
          { backgroundColor: colors.surface, borderColor: colors[tone] },
        ]}
      >
        <Icon size={36} color={colors[tone]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", paddingVertical: 8 },
  // It wraps in a side panel, which is too narrow for both columns.
  landscape: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
  },
  landscapeContent: { flexGrow: 1, flexBasis: 240 },
  centered: { alignItems: "center", justifyContent: "center" },
  text: { maxWidth: 300, alignSelf: "center" },
  illustration: { width: 180, height: 140, borderRadius: 32, overflow: "hidden" },
  iconCircle: { width: 80, height: 80, borderWidth: 2.5, borderRadius: RADIUS.pill },
});
