import { formatCompassPoint, formatHeight, formatSpeed } from "@cropmap/contracts/formatting";
import { WIND_WARNING_MS } from "@cropmap/contracts/wind";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Linking, View } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Badge } from "../../../ui/Badge.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { useColors } from "../../../ui/theme.ts";
import type { WindHour } from "./wind-summary.ts";

interface WindHoursSheetProps {
  hours: WindHour[];
  altitudeM: number;
  onClose: () => void;
}

export function WindHoursSheet({ hours, altitudeM, onClose }: WindHoursSheetProps): ReactElement {
  const { units } = useSettings();
  return (
    <ModalSheet title={`Wind at ${formatHeight(altitudeM, units)}`} onClose={onClose}>
      <AppText variant="subtitle" color="textSecondary">
        {`Above ${formatSpeed(WIND_WARNING_MS, units)}, batteries drain fast and the drone may struggle to get home. Gusts are for ground level.`}
      </AppText>
      <ListCard>
        {hours.map((hour, index) => (
          <WindHourRow
            key={hour.record.time}
            hour={hour}
            title={index === 0 ? "Now" : hour.label}
          />
        ))}
      </ListCard>
      <Button
        variant="text"
        isCompact
        label="Weather data by Open-Meteo.com"
        onPress={() => Linking.openURL("https://open-meteo.com/")}
      />
    </ModalSheet>
  );
}

function WindHourRow({ hour, title }: { hour: WindHour; title: string }): ReactElement {
  const colors = useColors();
  const { units } = useSettings();
  const { directionDeg, gustMs } = hour.record;
  const gusts = gustMs === null ? "" : ` · gusts ${formatSpeed(gustMs, units)}`;
  const speed = formatSpeed(hour.speedMs, units);
  return (
    <ListRow
      accessible
      leading={
        <View style={{ transform: [{ rotate: `${directionDeg}deg` }] }}>
          <ArrowDown size={22} color={colors.textSecondary} />
        </View>
      }
      title={title}
      subtitle={formatCompassPoint(directionDeg) + gusts}
      value={hour.isStrong ? undefined : speed}
      trailing={
        hour.isStrong && <Badge tone="warning" icon={TriangleAlert} label={`Strong, ${speed}`} />
      }
    />
  );
}
