import { MAX_NOTE_LENGTH } from "@cropmap/contracts/scout-note";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash-2";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Banner } from "../../ui/Banner.tsx";
import { Button } from "../../ui/Button.tsx";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { FormTextField } from "../../ui/FormTextField.tsx";
import { IconButton } from "../../ui/IconButton.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useToast } from "../../ui/Toast.tsx";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard.ts";
import { useField } from "../fields/useField.ts";
import { noteFormSchema, type NoteFormValues, type NoteLocation } from "./note-form.ts";
import { NotePhotoField } from "./NotePhotoField.tsx";
import { NotePositionCard } from "./NotePositionCard.tsx";

interface NoteFormProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The note that the form was opened with no longer exists. */
  isDeleted?: boolean;
  location: NoteLocation;
  initialValues: NoteFormValues;
  onSave: (values: NoteFormValues) => Promise<void>;
  onDelete?: () => Promise<void>;
}

/** `children` are banners above the inputs. */
export function NoteForm({
  title,
  subtitle,
  isDeleted,
  location,
  initialValues,
  onSave,
  onDelete,
  children,
}: NoteFormProps): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isLandscape = useIsLandscape();
  const { data: field } = useField(location.fieldId);
  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: initialValues,
    mode: "onChange",
  });
  const text = useWatch({ control, name: "text" });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const saveMutation = useMutation({
    mutationFn: onSave,
    onSuccess: () => closeEditor("Note saved"),
  });
  const deleteMutation = useMutation({
    mutationFn: onDelete,
    onSuccess: () => closeEditor("Note deleted"),
  });

  // A saved photo is deleted with its note.
  useEffect(() => {
    if (isDeleted && getValues("photo")?.source === "saved") setValue("photo", null);
  }, [isDeleted, getValues, setValue]);

  function closeEditor(toastTitle: string): void {
    showToast({ tone: "success", title: toastTitle });
    disableGuard();
    navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this note?",
      message: "It's removed from all your devices. This can't be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      hasBackButton
      headerAction={
        onDelete && (
          <IconButton
            variant="outlined"
            icon={Trash}
            label="Delete note"
            onPress={confirmDeletion}
          />
        )
      }
      footer={
        <>
          {saveMutation.isError && (
            <Banner
              tone="danger"
              title="Couldn't save the note"
              message="Your text is still here. Check the phone's free space, then try again."
            />
          )}
          {deleteMutation.isError && (
            <Banner tone="danger" title="Couldn't delete the note. Try again." />
          )}
          <Button
            label="Save"
            isLoading={saveMutation.isPending}
            disabledReason={field === null ? "This note's field was deleted." : null}
            onPress={handleSubmit((values) => saveMutation.mutate(values))}
          />
        </>
      }
    >
      {deleteMutation.isIdle && children}
      <Column gap={12} style={isLandscape && styles.landscape}>
        <Column isFlexible={isLandscape}>
          <FormTextField
            control={control}
            name="text"
            label="Note"
            placeholder="What do you see here?"
            hint={`${text.length} of ${MAX_NOTE_LENGTH} characters`}
            autoFocus={initialValues.text === "" && !initialValues.photo}
            multiline
          />
        </Column>
        <Column gap={12} isFlexible={isLandscape}>
          <NotePhotoField control={control} />
        </Column>
      </Column>
      {field && <NotePositionCard field={field} position={location} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ landscape: { flexDirection: "row" } });
