import type { Field } from "@cropmap/contracts/field";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useAccount } from "../../account/AccountContext.ts";
import { deleteField } from "../../database/records.ts";
import { useHasActiveFlight } from "../../database/useHasActiveFlight.ts";
import type { MenuAction } from "../../ui/ActionMenu.tsx";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { useToast } from "../../ui/Toast.tsx";
import { useReadOnlyReason } from "./useReadOnlyReason.ts";

/** Asks, deletes `field`, calls `onDeleted` and returns to the tabs. */
export function useDeleteFieldAction(field: Field, onDeleted?: () => void): MenuAction {
  const account = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const readOnlyReason = useReadOnlyReason();
  const isAirborne = useHasActiveFlight({ entityType: "field", entityId: field.id });
  const deletion = useMutation({
    mutationFn: () => deleteField(account, field.id),
    onSuccess() {
      onDeleted?.();
      navigation.dispatch(StackActions.popToTop());
    },
    onError: () => showToast({ tone: "danger", title: "Couldn't delete the field. Try again." }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this field?",
      message: `${field.name} will be removed from all your devices, with its missions, maps and notes, and any photos that haven't uploaded yet. This can't be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    label: "Delete field",
    icon: Trash,
    isDestructive: true,
    disabledReason: isAirborne ? "Land the drone first." : readOnlyReason,
    onPress: confirmDeletion,
  };
}
