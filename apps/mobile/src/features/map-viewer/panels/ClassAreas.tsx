import { type ClassArea, formatClassRange } from "@cropmap/contracts/findings";
import { formatArea } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { useColors } from "../../../ui/theme.ts";

/** A bar per class. `classes` start with the lowest, which is drawn last. */
export function ClassAreas({ classes }: { classes: ClassArea[] }): ReactElement {
  const colors = useColors();
  const { units } = useSettings();
  const maxAreaHa = Math.max(...classes.map(({ areaHa }) => areaHa));
  return (
    <Column gap={4}>
      {[...classes].reverse().map((row) => (
        <Row key={row.color} accessible>
          <AppText variant="subtitle" style={styles.label}>
            {formatClassRange(row)}
          </AppText>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { borderColor: colors.borderStrong },
                { width: `${(100 * row.areaHa) / maxAreaHa}%`, backgroundColor: row.color },
              ]}
            />
          </View>
          <AppText variant="captionStrong" isTabular style={styles.area}>
            {formatArea(row.areaHa, units)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 10 },
  track: { flex: 8 },
  bar: { height: 12, minWidth: 6, borderRadius: 4, borderWidth: StyleSheet.hairlineWidth },
  area: { flex: 5, textAlign: "right" },
});
