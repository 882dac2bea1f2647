import { formatCount } from "@cropmap/contracts/formatting";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { xor } from "es-toolkit";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { type ReactElement, useCallback, useState } from "react";
import { FlatList } from "react-native";
import { useAccount } from "../../account/AccountContext.ts";
import { Banner } from "../../ui/Banner.tsx";
import { Button } from "../../ui/Button.tsx";
import { IconButton } from "../../ui/IconButton.tsx";
import { Screen, SCREEN_CONTENT_STYLE } from "../../ui/Screen.tsx";
import { useToast } from "../../ui/Toast.tsx";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard.ts";
import { useReadOnlyReason } from "../fields/useReadOnlyReason.ts";
import { type FieldCandidate, type ImportPreview, saveImportedFields } from "./boundary-file.ts";
import { CandidateCard } from "./CandidateCard.tsx";
import { SelectionSummary } from "./SelectionSummary.tsx";

interface BoundaryPreviewProps {
  preview: ImportPreview;
  onChooseFile: () => void;
}

/** The file's fields to choose from, followed by the rejected ones with their reasons. */
export function BoundaryPreview({ preview, onChooseFile }: BoundaryPreviewProps): ReactElement {
  const { fileName, candidates, rejectedFields } = preview;
  const account = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  const readOnlyReason = useReadOnlyReason();
  const [initialSelection] = useState(() => candidates.filter(({ isDuplicate }) => !isDuplicate));
  const [selected, setSelected] = useState(initialSelection);
  const disableGuard = useUnsavedChangesGuard(selected !== initialSelection && selected.length > 0);
  const toggleCandidate = useCallback(
    (candidate: FieldCandidate) => setSelected((current) => xor(current, [candidate])),
    [],
  );
  const saving = useMutation({
    mutationFn: () => saveImportedFields(account, selected),
    onSuccess(newFields) {
      disableGuard();
      showToast({ tone: "success", title: `Imported ${formatCount(newFields.length, "field")}` });
      navigation.dispatch(
        newFields.length === 1
          ? StackActions.replace("FieldDetail", { fieldId: newFields[0].id })
          : StackActions.popToTop(),
      );
    },
  });

  const importButton = (
    <>
      {saving.isError && (
        <Banner
          tone="danger"
          title="Couldn't save the fields"
          message="None were imported. Free some space on this phone and try again."
        />
      )}
      <Button
        label={selected.length > 0 ? `Import ${formatCount(selected.length, "field")}` : "Import"}
        isLoading={saving.isPending}
        disabledReason={selected.length > 0 ? readOnlyReason : "Choose at least one field."}
        onPress={saving.mutate}
      />
    </>
  );
  const chooseAction = { icon: FolderOpen, label: "Choose another file", onPress: onChooseFile };

  return (
    <Screen
      title={candidates.length > 0 ? "Choose fields" : "Nothing to import"}
      subtitle={fileName}
      hasBackButton
      isList
      headerAction={candidates.length > 0 && <IconButton variant="outlined" {...chooseAction} />}
      footer={candidates.length > 0 ? importButton : <Button {...chooseAction} />}
    >
      <FlatList
        data={[...candidates, ...rejectedFields]}
        windowSize={7}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <SelectionSummary preview={preview} selected={selected} onSelect={setSelected} />
        }
        renderItem={({ item }) =>
          "reason" in item ? (
            <Banner tone="danger" title={item.name} message={item.reason} isAnnounced={false} />
          ) : (
            <CandidateCard
              candidate={item}
              isSelected={selected.includes(item)}
              onToggle={toggleCandidate}
            />
          )
        }
      />
    </Screen>
  );
}
