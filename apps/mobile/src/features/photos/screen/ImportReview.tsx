import { formatByteCount, formatCount } from "@cropmap/contracts/formatting";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { compact, sumBy } from "es-toolkit";
import FolderOpen from "lucide-react-native/icons/folder-open";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import { type ReactElement, type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { useToast } from "../../../ui/Toast.tsx";
import { useUnsavedChangesGuard } from "../../../ui/useUnsavedChangesGuard.ts";
import { useUploads } from "../../uploads/UploadsProvider.tsx";
import type { ImportOrigin } from "../import-plan.ts";
import { RESERVED_BYTE_COUNT } from "../photo-importer.ts";
import { countCaptures } from "../photo-sequences.ts";
import { FlightCard } from "./FlightCard.tsx";
import {
  createDefaultChoices,
  createImportFormSchema,
  type ImportFormValues,
  isOriginUnmatched,
  listSelections,
} from "./import-form.ts";
import { RejectedFiles } from "./RejectedFiles.tsx";
import type { ScannedCard } from "./useCardScan.ts";

export const IMPORT_TITLE = "Import photos";
export const PICK_AGAIN_LABEL = "Choose another folder";

interface ImportReviewProps {
  card: ScannedCard;
  origin: ImportOrigin;
  /** Shown above the flights. */
  notice: ReactNode;
  onPickCard: () => void;
}

export function ImportReview({
  card,
  origin,
  notice,
  onPickCard,
}: ImportReviewProps): ReactElement {
  const { flights, rejectedFiles } = card.plan;
  const navigation = useNavigation();
  const showToast = useToast();
  const { importer } = useUploads();
  const [defaultChoices] = useState(() => createDefaultChoices(card.plan, origin));
  const { control, handleSubmit } = useForm<ImportFormValues>({
    defaultValues: { choices: defaultChoices },
    resolver: zodResolver(createImportFormSchema(flights)),
  });
  const choices = useWatch({ control, name: "choices" });
  const disableGuard = useUnsavedChangesGuard(
    choices.some(({ fieldName }, index) => fieldName !== defaultChoices[index].fieldName),
  );

  const importMutation = useMutation({
    mutationFn: (values: ImportFormValues) =>
      importer.startImport(listSelections(flights, values.choices)),
    onSuccess() {
      disableGuard();
      navigation.navigate("Tabs", { screen: "Uploads" }, { pop: true });
    },
    onError: () =>
      showToast({
        tone: "danger",
        title: "Couldn't start the import",
        message: "Nothing was changed. Choose the card again.",
      }),
  });

  const selectedPhotos = listSelections(flights, choices).flatMap(({ flight }) => flight.newPhotos);
  const selectedByteCount = sumBy(selectedPhotos, ({ file }) => file.byteCount);
  const hasSelection = selectedPhotos.length > 0;
  const hasNewPhotos = flights.some(({ newPhotos }) => newPhotos.length > 0);
  const subtitleParts = [
    `${formatCount(flights.length, "flight")} found`,
    rejectedFiles.length > 0 && `${formatCount(rejectedFiles.length, "file")} left out`,
  ];

  return (
    <Screen
      title={IMPORT_TITLE}
      subtitle={compact(subtitleParts).join(" · ")}
      hasBackButton
      headerAction={
        hasNewPhotos && (
          <IconButton
            icon={FolderOpen}
            label={PICK_AGAIN_LABEL}
            variant="outlined"
            onPress={onPickCard}
          />
        )
      }
      footer={
        hasNewPhotos ? (
          <Button
            label={
              hasSelection
                ? `Import ${formatCount(countCaptures(selectedPhotos), "photo")}`
                : "Import"
            }
            icon={HardDriveDownload}
            isLoading={importMutation.isPending || importMutation.isSuccess}
            disabledReason={hasSelection ? null : "Select a flight to import"}
            onPress={handleSubmit((values) => importMutation.mutate(values))}
          />
        ) : (
          <Button label={PICK_AGAIN_LABEL} icon={FolderOpen} onPress={onPickCard} />
        )
      }
    >
      {notice}
      {!hasNewPhotos && <Banner tone="success" title="Every photo here is already imported" />}
      {isOriginUnmatched(flights, origin) && (
        <Banner
          tone="warning"
          title="These photos are from another field or flight"
          message="Check where each flight goes, or choose another folder."
        />
      )}
      {hasSelection && selectedByteCount + RESERVED_BYTE_COUNT > card.freeByteCount && (
        <Banner
          tone="info"
          title={`${formatByteCount(selectedByteCount)} won't fit on this phone at once`}
          message="Photos are copied in batches and cleared as they upload. Keep the card connected."
        />
      )}
      {flights.map((flight, index) => (
        <FlightCard key={index} flight={flight} index={index} control={control} />
      ))}
      <RejectedFiles files={rejectedFiles} />
    </Screen>
  );
}
