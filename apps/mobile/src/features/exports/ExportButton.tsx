import type { Field } from "@cropmap/contracts/field";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useEffect, useState } from "react";
import { useServices } from "../../services/ServicesContext.ts";
import { IconButton } from "../../ui/IconButton.tsx";
import { useToast } from "../../ui/Toast.tsx";
import type { Flight } from "../fields/useFlights.ts";
import type { ExportedFile } from "./download-export.ts";
import { ExportSheet } from "./ExportSheet.tsx";

interface ExportButtonProps {
  field: Field;
  /** Without a flight, the field's boundary and notes can still be exported. */
  flight: Flight | null;
  lowZoneCount: number;
}

export function ExportButton(props: ExportButtonProps): ReactElement {
  const { sharing } = useServices();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [exportedFile, setExportedFile] = useState<ExportedFile | null>(null);

  // Runs after the export sheet has unmounted: on iOS the share sheet would open behind it.
  useEffect(() => {
    if (!exportedFile) return;
    sharing.shareFiles([exportedFile.path], exportedFile.mimeType).catch(() =>
      showToast({
        tone: "danger",
        title: "Couldn't share the file",
        message: "Export it again.",
      }),
    );
  }, [exportedFile, sharing, showToast]);

  function shareFile(file: ExportedFile): void {
    setIsOpen(false);
    // A copy, so that the effect also runs when the same file is shared again.
    setExportedFile({ ...file });
  }

  return (
    <>
      <IconButton icon={Share} label="Export" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ExportSheet
          {...props}
          previousFile={exportedFile}
          onStart={() => setExportedFile(null)}
          onShare={shareFile}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
