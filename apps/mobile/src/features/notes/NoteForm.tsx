import { formatCoordinates } from "@cropmap/contracts/formatting";
import { MAX_NOTE_LENGTH } from "@cropmap/contracts/scout-note";
import type { LatLng } from "@cropmap/geo";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash-2";
import type { PropsWithChildren, ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Banner } from "../../ui/Banner.tsx";
import { Button } from "../../ui/Button.tsx";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { FormTextField } from "../../ui/FormTextField.tsx";
import { IconButton } from "../../ui/IconButton.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { useUnsavedChangesGuard } from "../../ui/useUnsavedChangesGuard.ts";
import { useField } from "../fields/useField.ts";
import { noteFormSchema, type NoteFormValues } from "./note-form.ts";
import { NotePhotoField } from "./NotePhotoField.tsx";

interface NoteFormProps extends PropsWithChildren {
  title: string;
  location: LatLng & { fieldId: string };
  initialValues: NoteFormValues;
  onSave: (values: NoteFormValues) => Promise<void>;
  onDelete?: () => Promise<void>;
}

/** `children` are banners above the inputs. */
export function NoteForm({
  title,
  location,
  initialValues,
  onSave,
  onDelete,
  children,
}: NoteFormProps): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { data: field } = useField(location.fieldId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: initialValues,
    mode: "onChange",
  });
  const text = useWatch({ control, name: "text" });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const saving = useMutation({ mutationFn: onSave, onSuccess: closeEditor });
  const deletion = useMutation({ mutationFn: onDelete, onSuccess: closeEditor });

  function closeEditor(): void {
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
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={title}
      subtitle={[formatCoordinates(location), field?.name].filter(Boolean).join(" · ")}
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
          {saving.isError && (
            <Banner
              tone="danger"
              title="Couldn't save the note"
              message="Your text is still here. Check the phone's free space, then try again."
            />
          )}
          {deletion.isError && (
            <Banner tone="danger" title="Couldn't delete the note. Try again." />
          )}
          <Button
            label="Save"
            isLoading={saving.isPending}
            disabledReason={field === null ? "This note's field was deleted." : null}
            onPress={handleSubmit((values) => saving.mutate(values))}
          />
        </>
      }
    >
      {deletion.isIdle && children}
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="What do you see here?"
        hint={`${text.length} of ${MAX_NOTE_LENGTH} characters`}
        autoFocus={initialValues.text === ""}
        multiline
      />
      <NotePhotoField control={control} />
    </Screen>
  );
}
