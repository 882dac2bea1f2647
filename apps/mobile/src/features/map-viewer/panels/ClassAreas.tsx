import { formatArea } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";

export interface ClassArea {
  /** The formatted limits. Null at an open end. */
  min: string | null;
  max: string | null;
  color: string;
  areaHa: number;
}

function formatLimits(min: string | null, max: string | null): string {
  if (min === null) return `Under ${max}`;
  return max === null ? `Over ${min}` : `${min}–${max}`;
}

/** A bar per class. `classes` start with the lowest, which is drawn last. */
export function ClassAreas({ classes }: { classes: ClassArea[] }): ReactElement {
  const { units } = useSettings();
  const maxAreaHa = Math.max(...classes.map(({ areaHa }) => areaHa));
  return (
    <Column gap={4}>
      {[...classes].reverse().map(({ min, max, color, areaHa }) => (
        <Row key={color} accessible>
          <AppText variant="subtitle" style={styles.label}>
            {formatLimits(min, max)}
          </AppText>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * areaHa) / maxAreaHa}%`, backgroundColor: color },
              ]}
            />
          </View>
          <AppText variant="captionStrong" isTabular style={styles.area}>
            {formatArea(areaHa, units)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 8 },
  track: { flex: 9 },
  bar: { height: 12, minWidth: 6, borderRadius: 4 },
  area: { flex: 5, textAlign: "right" },
});
