import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow, type ListRowProps } from "./ListRow.tsx";
import { RADIUS, useColors } from "./theme.ts";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it can be operated with a glove. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.placeholder },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
