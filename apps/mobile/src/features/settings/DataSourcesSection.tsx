import type { ReactElement } from "react";
import { Linking } from "react-native";
import { ListCard } from "../../ui/Card.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { SettingsSection } from "./SettingsSection.tsx";

const DATA_SOURCES = [
  { title: "Wind", credit: "Open-Meteo.com", url: "https://open-meteo.com/" },
  {
    title: "Elevation",
    credit:
      "Mapzen Terrain Tiles, from the U.S. Geological Survey, NOAA, Copernicus and national mapping agencies",
    url: "https://github.com/tilezen/joerd/blob/master/docs/attribution.md",
  },
];

export function DataSourcesSection(): ReactElement {
  return (
    <SettingsSection title="Data sources">
      <ListCard>
        {DATA_SOURCES.map(({ title, credit, url }) => (
          <ListRow
            key={title}
            role="link"
            title={title}
            subtitle={credit}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </ListCard>
    </SettingsSection>
  );
}
