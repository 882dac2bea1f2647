import { type ClassArea, formatClassRange } from "@cropmap/contracts/findings";
import { formatArea } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { useColors } from "../../../ui/theme.ts";
import { Swatch } from "./Swatch.tsx";

/** Larger text would wrap inside the columns. */
const MAX_FONT_SCALE = 1.3;

/** A bar per class. `classes` start with the lowest, which is drawn last. */
export function ClassAreas({ classes }: { classes: ClassArea[] }): ReactElement {
  const colors = useColors();
  const { units } = useSettings();
  const maxAreaHa = Math.max(...classes.map(({ areaHa }) => areaHa));
  return (
    <Column gap={4}>
      {[...classes].reverse().map((row) => (
        <Row key={row.color} accessible>
          <Swatch color={row.color} />
          <AppText variant="subtitle" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
            {formatClassRange(row)}
          </AppText>
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * row.areaHa) / maxAreaHa}%`, backgroundColor: row.color },
              ]}
            />
          </View>
          <AppText
            variant="captionStrong"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.area}
          >
            {formatArea(row.areaHa, units)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 11 },
  track: { flex: 7, borderRadius: 4 },
  bar: { height: 12, borderRadius: 4 },
  area: { flex: 5, textAlign: "right" },
});
