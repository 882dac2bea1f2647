import { partition } from "es-toolkit";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import type { ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { SCREEN_CONTENT_STYLE } from "../../../ui/Screen.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { WifiOnlyRow } from "../../settings/WifiOnlyRow.tsx";
import { getUploadPhase } from "../upload-phase.ts";
import type { UploadSummary } from "../upload-summaries.ts";
import { UploadCard } from "./UploadCard.tsx";
import { useUploadStatuses } from "./useUploadStatuses.ts";

export const IMPORT_LABEL = "Import from memory card";

interface UploadListProps {
  summaries: UploadSummary[];
  onImport: () => void;
}

/** Unfinished missions in upload order, the import row, then finished missions from newest to oldest. */
export function UploadList({ summaries, onImport }: UploadListProps): ReactElement {
  const isLandscape = useIsLandscape();
  const [finished, unfinished] = partition(
    useUploadStatuses(summaries),
    ({ summary }) => getUploadPhase(summary) === "done",
  );

  // In landscape, the switch would push the first mission out of view.
  const unfinishedHeader = !isLandscape && (
    <ListCard>
      <WifiOnlyRow />
    </ListCard>
  );
  const finishedHeader = (
    <>
      <ListCard>
        {isLandscape && <WifiOnlyRow />}
        <ListRow icon={HardDriveDownload} title={IMPORT_LABEL} onPress={onImport} />
      </ListCard>
      {finished.length > 0 && (
        <AppText role="heading" variant="heading" style={styles.heading}>
          Finished
        </AppText>
      )}
    </>
  );

  return (
    <SectionList
      sections={[
        { key: "unfinished", header: unfinishedHeader, data: unfinished },
        { key: "finished", header: finishedHeader, data: finished.reverse() },
      ]}
      keyExtractor={({ summary }) => summary.missionId}
      renderSectionHeader={({ section }) =>
        section.header ? <View style={styles.cell}>{section.header}</View> : null
      }
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <UploadCard {...item} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  // A gap would also follow each section's empty footer cell.
  list: { gap: 0 },
  cell: { paddingBottom: SCREEN_CONTENT_STYLE.gap },
  heading: { paddingTop: 20 },
});
