import type { Field } from "@cropmap/contracts/field";
import { type BoundaryError, calculateAreaHa, findNewBoundaryError } from "@cropmap/geo";
import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { Polygon } from "geojson";
import { type Dispatch, useMemo, useReducer, useState } from "react";
import { useForm } from "react-hook-form";
import { useAccount, useSettings } from "../../../account/AccountContext.ts";
import { saveField, updateField } from "../../../database/records.ts";
import { useUnsavedChangesGuard } from "../../../ui/useUnsavedChangesGuard.ts";
import { createField, type FieldDetails } from "../create-field.ts";
import {
  type BoundaryAction,
  type BoundaryDraft,
  createBoundaryDraft,
  getDraftPolygon,
  reduceBoundaryDraft,
} from "./boundary-draft.ts";
import { createFormSchema, type FieldForm, getFormValues } from "./field-form.ts";

interface FieldEditorState {
  draft: BoundaryDraft;
  dispatch: Dispatch<BoundaryAction>;
  boundary: Polygon;
  boundaryError: BoundaryError | null;
  /** Null for an unfinished boundary, until the user tries to save it. */
  shownBoundaryError: BoundaryError | null;
  form: FieldForm;
  isSaving: boolean;
  hasSaveFailed: boolean;
  submitField: () => void;
  disableGuard: () => void;
}

/** Only edited values are written, so that another device's edits to the others survive. */
function getEditedDetails(original: FieldDetails, details: FieldDetails): Partial<FieldDetails> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([name, value]) => value !== original[name as keyof FieldDetails],
    ),
  );
}

export function useFieldEditor(field: Field | undefined): FieldEditorState {
  const { database, user } = useAccount();
  const { units } = useSettings();
  const navigation = useNavigation();
  const [original] = useState(field);
  const [draft, dispatch] = useReducer(
    reduceBoundaryDraft,
    original?.boundary,
    createBoundaryDraft,
  );
  const boundary = useMemo(() => getDraftPolygon(draft.rings), [draft.rings]);
  const boundaryError = useMemo(() => findNewBoundaryError(boundary), [boundary]);
  const form = useForm({
    resolver: zodResolver(createFormSchema(original, units)),
    defaultValues: getFormValues(original, units),
    mode: "onTouched",
  });
  const { isDirty, isSubmitted } = form.formState;
  const isBoundaryEdited = draft.previous !== null;
  const disableGuard = useUnsavedChangesGuard(isDirty || isBoundaryEdited);

  const saving = useMutation({
    async mutationFn(details: FieldDetails) {
      if (!original) {
        const newField = createField({ ...details, boundary, userId: user.id });
        await saveField(database, newField);
        return newField.id;
      }
      const boundaryChanges = isBoundaryEdited
        ? { boundary, areaHa: calculateAreaHa(boundary) }
        : {};
      await updateField(database, original.id, {
        ...getEditedDetails(original, details),
        ...boundaryChanges,
      });
      return original.id;
    },
    onSuccess(fieldId) {
      disableGuard();
      navigation.dispatch(StackActions.popTo("FieldDetail", { fieldId }));
    },
  });

  const isUnfinished = boundaryError === "too_few_vertices" || boundaryError === "area_too_small";

  return {
    draft,
    dispatch,
    boundary,
    boundaryError,
    form,
    disableGuard,
    shownBoundaryError: isUnfinished && !isSubmitted ? null : boundaryError,
    hasSaveFailed: saving.isError,
    isSaving: saving.isPending || saving.isSuccess,
    submitField: form.handleSubmit((details) => {
      if (!boundaryError) saving.mutate(details);
    }),
  };
}
