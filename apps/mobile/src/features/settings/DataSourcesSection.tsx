import ExternalLink from "lucide-react-native/icons/external-link";
import Mountain from "lucide-react-native/icons/mountain";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { ListCard } from "../../ui/Card.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { useColors } from "../../ui/theme.ts";
import { useToast } from "../../ui/Toast.tsx";
import { SettingsSection } from "./SettingsSection.tsx";

const DATA_SOURCES = [
  { icon: Wind, title: "Wind", credit: "Open-Meteo.com", url: "https://open-meteo.com/" },
  {
    icon: Mountain,
    title: "Elevation",
    credit:
      "Mapzen Terrain Tiles, from the U.S. Geological Survey, NOAA, Copernicus and national mapping agencies",
    url: "https://github.com/tilezen/joerd/blob/master/docs/attribution.md",
  },
];

export function DataSourcesSection(): ReactElement {
  const colors = useColors();
  const showToast = useToast();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast({ tone: "warning", title: "Couldn't open a browser", message: url }),
    );
  }

  return (
    <SettingsSection title="Data sources">
      <ListCard>
        {DATA_SOURCES.map(({ icon, title, credit, url }) => (
          <ListRow
            key={title}
            role="link"
            icon={icon}
            title={title}
            subtitle={credit}
            trailing={<ExternalLink size={18} color={colors.textSecondary} />}
            onPress={() => openLink(url)}
          />
        ))}
      </ListCard>
    </SettingsSection>
  );
}
