import { EXPORT_RULES, type ExportContent, type ExportFormat } from "@cropmap/contracts/export";
import type { Field } from "@cropmap/contracts/field";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Share from "lucide-react-native/icons/share";
import { Fragment, type ReactElement, useState } from "react";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Banner } from "../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { ListCard } from "../../ui/Card.tsx";
import { formatLongDate } from "../../ui/dates.ts";
import { ListRow } from "../../ui/ListRow.tsx";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { SegmentedControl } from "../../ui/SegmentedControl.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import type { Flight } from "../fields/useFlights.ts";
import { useNotes } from "../notes/note-queries.ts";
import { type ExportOption, FORMAT_NAMES, listExportOptions } from "./export-options.ts";
import { ExportProgressCard } from "./ExportProgressCard.tsx";
import { type ExportedFile, useFileExport } from "./useFileExport.ts";

const OFFLINE_REASON = "You're offline. Connect to export.";

interface ExportSheetProps {
  field: Field;
  flight: Flight | null;
  onExported: (file: ExportedFile) => void;
  onClose: () => void;
}

export function ExportSheet({
  field,
  flight,
  onExported,
  onClose,
}: ExportSheetProps): ReactElement {
  const colors = useColors();
  const Actions = useIsLandscape() ? ButtonRow : Fragment;
  const isOffline = useNetworkStatus() === "offline";
  const options = listExportOptions(flight?.products ?? [], useNotes(field.id).data?.length ?? 0);
  const { progress, errorMessage, startExport, cancelExport, dismissError } = useFileExport(
    field.id,
    onExported,
  );
  const [chosenContent, setChosenContent] = useState<ExportContent>("report");
  const [chosenFormat, setChosenFormat] = useState<ExportFormat>("shapefile");
  const selectedOption = options.find(({ content }) => content === chosenContent) ?? options[0];
  const { content } = selectedOption;
  const { formats } = EXPORT_RULES[content];
  const format = formats.includes(chosenFormat) ? chosenFormat : formats[0];

  function exportSelection(): void {
    void startExport({ content, format, missionId: flight?.missionId ?? null });
  }

  function renderOption(option: ExportOption): ReactElement {
    const isSelected = option === selectedOption;
    const Indicator = isSelected ? CircleCheck : Circle;
    return (
      <ListRow
        key={option.content}
        role="radio"
        aria-checked={isSelected}
        icon={option.icon}
        title={option.title}
        subtitle={option.subtitle}
        trailing={<Indicator size={22} color={isSelected ? colors.primary : colors.borderStrong} />}
        onPress={() => setChosenContent(option.content)}
      />
    );
  }

  if (progress) {
    const cancelButton = <Button variant="secondary" label="Cancel" onPress={cancelExport} />;
    return (
      <ModalSheet title="Export" onClose={onClose} footer={cancelButton}>
        <ExportProgressCard option={selectedOption} progress={progress} />
      </ModalSheet>
    );
  }

  if (errorMessage) {
    const errorButtons = (
      <ButtonRow>
        <Button variant="secondary" label="Back" onPress={dismissError} />
        <Button label="Try again" onPress={exportSelection} />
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
      <Column role="radiogroup" aria-label="What to export">
        <ListCard>{options.map(renderOption)}</ListCard>
      </Column>
    </ModalSheet>
  );
}
