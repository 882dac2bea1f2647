import { formatByteCount } from "@cropmap/contracts/formatting";
import { useMutation } from "@tanstack/react-query";
import Eraser from "lucide-react-native/icons/eraser";
import type { ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { useToast } from "../../ui/Toast.tsx";
import { clearUploadedPhotos } from "../photos/clear-uploaded-photos.ts";

interface ClearPhotosRowProps {
  clearableByteCount: number;
  onSettled: () => unknown;
}

/** Runs `clearUploadedPhotos` for the whole account, after a confirmation. */
export function ClearPhotosRow({
  clearableByteCount,
  onSettled,
}: ClearPhotosRowProps): ReactElement {
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => clearUploadedPhotos(account),
    onSuccess: (byteCount) =>
      showToast({ tone: "success", title: `Freed up ${formatByteCount(byteCount)}` }),
    onError: () =>
      showToast({ tone: "danger", title: "Some photos couldn't be cleared. Try again." }),
    onSettled: () => onSettled(),
  });

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Clear uploaded photos?",
      message:
        "They stay in your account, and so do their maps. Photos that haven't been uploaded stay on this phone.",
      confirmLabel: `Free up ${formatByteCount(clearableByteCount)}`,
    });
    if (isConfirmed) mutate();
  }

  return (
    <ListRow
      icon={Eraser}
      title={isPending ? "Clearing…" : "Clear uploaded photos"}
      subtitle={`Frees ${formatByteCount(clearableByteCount)}`}
      onPress={isPending ? undefined : confirmClearing}
    />
  );
}
