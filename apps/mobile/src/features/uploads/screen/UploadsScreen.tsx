import { useNavigation } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import type { ReactElement } from "react";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { QueryView } from "../../../ui/QueryView.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { WifiOnlyRow } from "../../settings/WifiOnlyRow.tsx";
import { readUploadSummaries, UPLOAD_SUMMARY_TABLES } from "../upload-summaries.ts";
import { IMPORT_LABEL, UploadList } from "./UploadList.tsx";

export function UploadsScreen(): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const query = useDatabaseQuery({
    queryKey: ["upload-summaries"],
    tables: UPLOAD_SUMMARY_TABLES,
    read: readUploadSummaries,
  });
  const summaries = query.data ?? [];
  const openImport = (): void => navigation.navigate("ImportPhotos", {});

  return (
    <Screen
      title="Uploads"
      subtitle={isLandscape ? undefined : "Photos stay on this phone until they are uploaded."}
      isList={summaries.length > 0}
    >
      {summaries.length > 0 ? (
        <UploadList summaries={summaries} onImport={openImport} />
      ) : (
        <>
          {!isLandscape && (
            <ListCard>
              <WifiOnlyRow />
            </ListCard>
          )}
          <QueryView query={query} subject="your uploads" skeletonHeights={[180, 180]}>
            {() => (
              <EmptyState
                illustration={<IconIllustration icon={CloudUpload} />}
                title="No photos waiting"
                message="Fly a mission, or import the photos of a flight you have already made."
              >
                <Button label={IMPORT_LABEL} icon={HardDriveDownload} onPress={openImport} />
              </EmptyState>
            )}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
