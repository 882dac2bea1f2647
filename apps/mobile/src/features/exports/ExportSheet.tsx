import { EXPORT_RULES, type ExportContent, type ExportFormat } from "@cropmap/contracts/export";
import type { Field } from "@cropmap/contracts/field";
import { formatByteCount } from "@cropmap/contracts/formatting";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import { Fragment, type ReactElement, useState } from "react";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Banner } from "../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { formatLongDate } from "../../ui/dates.ts";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { SegmentedControl } from "../../ui/SegmentedControl.tsx";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import type { Flight } from "../fields/useFlights.ts";
import { useNotes } from "../notes/note-queries.ts";
import type { ExportedFile } from "./download-export.ts";
import { FORMAT_NAMES, listExportOptions } from "./export-options.ts";
import { ExportOptionList } from "./ExportOptionList.tsx";
import { ExportProgressCard } from "./ExportProgressCard.tsx";
import { useFileExport } from "./useFileExport.ts";

const OFFLINE_REASON = "You're offline. Connect to export.";

interface ExportSheetProps {
  field: Field;
  flight: Flight | null;
  lowZoneCount: number;
  /** Exists until the next export starts. */
  previousFile: ExportedFile | null;
  onStart: () => void;
  onShare: (file: ExportedFile) => void;
  onClose: () => void;
}

export function ExportSheet({
  field,
  flight,
  lowZoneCount,
  previousFile,
  onStart,
  onShare,
  onClose,
}: ExportSheetProps): ReactElement {
  const Actions = useIsLandscape() ? ButtonRow : Fragment;
  const requestConfirmation = useConfirmation();
  const isOffline = useNetworkStatus() === "offline";
  const noteCount = useNotes(field.id).data?.length ?? 0;
  const options = listExportOptions(flight?.products ?? [], { noteCount, lowZoneCount });
  const { progress, errorMessage, startExport, cancelExport, dismissError } = useFileExport(
    field.id,
    onShare,
  );
  const [chosenContent, setChosenContent] = useState<ExportContent>("report");
  const [chosenFormat, setChosenFormat] = useState<ExportFormat>("shapefile");
  const selectedOption = options.find(({ content }) => content === chosenContent) ?? options[0];
  const { content } = selectedOption;
  const { formats } = EXPORT_RULES[content];
  const format = formats.includes(chosenFormat) ? chosenFormat : formats[0];

  function exportSelection(): void {
    onStart();
    void startExport({ content, format, missionId: flight?.missionId ?? null });
  }

  async function confirmClose(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Stop this export?",
      message: "It would have to start again from the beginning.",
      confirmLabel: "Stop export",
      cancelLabel: "Keep exporting",
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }

  if (progress) {
    const cancelButton = <Button variant="secondary" label="Cancel" onPress={cancelExport} />;
    return (
      <ModalSheet title="Export" onClose={confirmClose} footer={cancelButton}>
        <ExportProgressCard option={selectedOption} progress={progress} />
      </ModalSheet>
    );
  }

  if (errorMessage) {
    const errorButtons = (
      <ButtonRow>
        <Button variant="secondary" label="Back" onPress={dismissError} />
        <Button label="Try again" icon={RotateCw} onPress={exportSelection} />
      </ButtonRow>
    );
    return (
      <ModalSheet title="Export" onClose={onClose} footer={errorButtons}>
        <Banner tone="danger" title="Couldn't export" message={errorMessage} />
      </ModalSheet>
    );
  }

  const footer = (
    <Actions>
      {formats.length > 1 && (
        <SegmentedControl
          label="Format"
          options={formats.map((value) => ({ value, label: FORMAT_NAMES[value] }))}
          value={format}
          onChange={setChosenFormat}
        />
      )}
      <Button
        icon={Share}
        label={`Export ${FORMAT_NAMES[format]}`}
        disabledReason={isOffline ? OFFLINE_REASON : null}
        onPress={exportSelection}
      />
    </Actions>
  );
  return (
    <ModalSheet title="Export" onClose={onClose} footer={footer}>
      <AppText variant="subtitle" color="textSecondary">
        {flight ? `${field.name} · Flight of ${formatLongDate(flight.flownAt)}` : field.name}
      </AppText>
      {previousFile && (
        <Banner
          tone="success"
          title={`Share again (${formatByteCount(previousFile.byteCount)})`}
          message={previousFile.fileName}
          onPress={() => onShare(previousFile)}
        />
      )}
      <ExportOptionList
        options={options}
        selectedOption={selectedOption}
        onSelect={setChosenContent}
      />
    </ModalSheet>
  );
}
