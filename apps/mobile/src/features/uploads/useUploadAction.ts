import { useMutation } from "@tanstack/react-query";
import { useToast } from "../../ui/Toast.tsx";

export interface UploadAction {
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
}

/** Runs a local write, and shows its failure. */
export function useUploadAction(): UploadAction {
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: () =>
      showToast({
        tone: "danger",
        title: "Couldn't save that",
        message: "Check this phone's free space, then try again.",
      }),
  });
  return { runAction: mutate, isRunning: isPending };
}
