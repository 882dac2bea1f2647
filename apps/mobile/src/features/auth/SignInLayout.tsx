import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import {
  Image,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type ImageSourcePropType,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { KeyboardSafeView } from "../../ui/KeyboardSafeView.tsx";
import { GUTTER, MAP_COLORS, RADIUS, useColors } from "../../ui/theme.ts";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import heroImage from "./sign-in-hero.jpg";

const MAX_FORM_WIDTH = 420;

/** A panel below the image, or beside it in landscape. The keyboard shrinks the image. */
export function SignInLayout({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const heroStyle = isLandscape
    ? [styles.sideHero, { marginTop: insets.top + 8, marginLeft: insets.left + GUTTER }]
    : { minHeight: insets.top + RADIUS.sheet };
  const panelStyle = isLandscape
    ? [styles.sidePanel, { paddingTop: insets.top, paddingRight: insets.right }]
    : styles.bottomPanel;
  return (
    <KeyboardSafeView style={[styles.screen, { backgroundColor: colors.surface }]}>
      {isFocused && !isLandscape && <StatusBar barStyle="light-content" />}
      <View style={[styles.screen, isLandscape && styles.row]}>
        <View style={[styles.hero, heroStyle]}>
          <Image
            aria-hidden
            source={heroImage as ImageSourcePropType}
            resizeMode="cover"
            style={styles.image}
          />
          {!isLandscape && <StatusBarScrim height={insets.top + RADIUS.sheet} />}
        </View>
        <View style={[panelStyle, { backgroundColor: colors.surface }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={[
              styles.form,
              isLandscape && styles.sideForm,
              { paddingBottom: insets.bottom },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </KeyboardSafeView>
  );
}

/** Keeps the light status bar legible where a bright part of the image is behind it. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.4" stopColor={MAP_COLORS.casing} stopOpacity={0.7} />
            <Stop offset="1" stopColor={MAP_COLORS.casing} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: "row" },
  hero: { flex: 1, overflow: "hidden", backgroundColor: MAP_COLORS.background },
  image: { position: "absolute", width: "100%", height: "100%" },
  bottomPanel: {
    flexShrink: 1,
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  sideHero: { marginBottom: GUTTER, borderRadius: RADIUS.sheet },
  sidePanel: { width: MAX_FORM_WIDTH },
  sideForm: { gap: 8, paddingTop: 8 },
  form: {
    flexGrow: 1,
    justifyContent: "center",
    width: "100%",
    maxWidth: MAX_FORM_WIDTH + 2 * GUTTER,
    alignSelf: "center",
    gap: 12,
    padding: GUTTER,
  },
});
