import { BoundaryFileError } from "@cropmap/geo/boundary-import";
import { useMutation } from "@tanstack/react-query";
import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { type ReactElement, useEffect, useState } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import type { ExternalFile } from "../../services/file-system.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { Button } from "../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../ui/EmptyState.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { Skeleton } from "../../ui/Skeleton.tsx";
import { useReadOnlyReason } from "../fields/useReadOnlyReason.ts";
import { previewBoundaryFile } from "./boundary-file.ts";
import { BoundaryPreview } from "./BoundaryPreview.tsx";

function Introduction({ error }: { error: Error | null }): ReactElement {
  if (!error) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={FileUp} />}
        title="Bring your fields with you"
        message="Export the boundaries from your farm software as a zipped shapefile, KML, KMZ or GeoJSON. You choose which fields to keep."
      />
    );
  }
  return (
    <EmptyState
      illustration={<IconIllustration icon={FileX} tone="danger" />}
      title="Couldn't read that file"
      message={
        error instanceof BoundaryFileError
          ? error.message
          : "Check that it has finished downloading to this phone, and try again."
      }
    />
  );
}

export function BoundaryImportScreen(): ReactElement {
  const account = useAccount();
  const { pickers } = useServices();
  const readOnlyReason = useReadOnlyReason();
  const reading = useMutation({
    mutationFn: (file: ExternalFile) => previewBoundaryFile(account, file),
  });
  // Separate from `reading`, so that a cancelled picker keeps the previous file and its selection.
  const { mutate: chooseFile, ...picking } = useMutation({
    mutationFn: () => pickers.pickFile(),
    onSuccess(file) {
      if (file) reading.mutate(file);
    },
  });
  const error = picking.error ?? reading.error;
  const chooseLabel = error ? "Choose another file" : "Choose a file";
  const [opensPicker] = useState(readOnlyReason === null);

  useEffect(() => {
    if (opensPicker) chooseFile();
  }, [opensPicker, chooseFile]);

  if (reading.data) return <BoundaryPreview preview={reading.data} onChooseFile={chooseFile} />;
  return (
    <Screen
      title="Import boundaries"
      hasBackButton
      footer={
        <Button
          label={reading.isPending ? "Reading the file" : chooseLabel}
          icon={FolderOpen}
          isLoading={picking.isPending || reading.isPending}
          disabledReason={readOnlyReason}
          onPress={chooseFile}
        />
      }
    >
      {reading.isPending ? (
        <Skeleton blockHeights={[48, 84, 84, 84]} />
      ) : (
        <Introduction error={error} />
      )}
    </Screen>
  );
}
