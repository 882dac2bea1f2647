import { COLOR_RAMP_STOPS, formatHexColor } from "@cropmap/contracts/color-ramps";
import { MISSION_LIMITS } from "@cropmap/contracts/mission-plan";
import type { Units } from "@cropmap/contracts/settings";
import Palette from "lucide-react-native/icons/palette";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Card, ListCard } from "../../ui/Card.tsx";
import { SegmentedControl } from "../../ui/SegmentedControl.tsx";
import { SliderField } from "../../ui/Slider.tsx";
import { Row } from "../../ui/Stack.tsx";
import { SwitchRow } from "../../ui/SwitchRow.tsx";
import { RADIUS } from "../../ui/theme.ts";
import { SettingsSection } from "./SettingsSection.tsx";
import { useSettingsForm } from "./useSettingsForm.ts";

const UNIT_OPTIONS: { value: Units; label: string }[] = [
  { value: "imperial", label: "Imperial" },
  { value: "metric", label: "Metric" },
];

const UNIT_EXAMPLES: Record<Units, string> = {
  imperial: "Acres, feet, mph and plants per acre.",
  metric: "Hectares, meters, m/s and plants per hectare.",
};

const OVERLAP_SLIDERS = [
  { key: "defaultFrontOverlapPct", label: "Front overlap" },
  { key: "defaultSideOverlapPct", label: "Side overlap" },
] as const;

export function UnitsSection(): ReactElement {
  const { settings, changeSettings } = useSettingsForm();
  return (
    <SettingsSection title="Units">
      <Card>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={(units) => changeSettings({ units })}
        />
        <AppText variant="caption" color="textSecondary">
          {UNIT_EXAMPLES[settings.units]}
        </AppText>
      </Card>
    </SettingsSection>
  );
}

export function OverlapSection(): ReactElement {
  const { settings, changeSettings } = useSettingsForm();
  return (
    <SettingsSection title="Default overlaps">
      <Card>
        {OVERLAP_SLIDERS.map(({ key, label }) => (
          <SliderField
            key={key}
            label={label}
            value={settings[key]}
            valueText={`${settings[key]}%`}
            {...MISSION_LIMITS.overlapPct}
            step={1}
            onChange={(overlapPct) => changeSettings({ [key]: overlapPct })}
          />
        ))}
        <AppText variant="caption" color="textSecondary">
          New missions start with these. More overlap stitches better over an even crop, and takes
          longer to fly.
        </AppText>
      </Card>
    </SettingsSection>
  );
}

export function MapColorsSection(): ReactElement {
  const { settings, changeSettings } = useSettingsForm();
  const stops = COLOR_RAMP_STOPS[settings.hasColorBlindPalette ? "viridis" : "red-yellow-green"];
  return (
    <SettingsSection title="Maps">
      <ListCard>
        <SwitchRow
          icon={Palette}
          title="Color-blind colors"
          subtitle="Purple to yellow, not red to green"
          isOn={settings.hasColorBlindPalette}
          onChange={(hasColorBlindPalette) => changeSettings({ hasColorBlindPalette })}
        />
        <Row aria-hidden gap={10} style={styles.legend}>
          <AppText variant="caption" color="textSecondary">
            Stressed
          </AppText>
          <Row gap={0} isFlexible style={styles.ramp}>
            {stops.map(formatHexColor).map((color) => (
              <View key={color} style={[styles.stop, { backgroundColor: color }]} />
            ))}
          </Row>
          <AppText variant="caption" color="textSecondary">
            Healthy
          </AppText>
        </Row>
      </ListCard>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  legend: { padding: 14 },
  ramp: { borderRadius: RADIUS.pill, overflow: "hidden" },
  stop: { flex: 1, height: 12 },
});
