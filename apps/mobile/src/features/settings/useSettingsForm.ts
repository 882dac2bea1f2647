import type { Settings } from "@cropmap/contracts/settings";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useAccount, useSettings } from "../../account/AccountContext.ts";
import { SETTINGS_QUERY_KEY } from "../../account/AccountProvider.tsx";
import { updateSettings } from "../../database/records.ts";
import { useToast } from "../../ui/Toast.tsx";

export interface SettingsForm {
  settings: Settings;
  changeSettings: (changes: Partial<Settings>) => void;
}

/** A change is shown at once, and reverts with a message if it cannot be saved. */
export function useSettingsForm(): SettingsForm {
  const { database } = useAccount();
  const storedSettings = useSettings();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onSuccess: (_result, changes) =>
      queryClient.setQueryData<Settings>(
        SETTINGS_QUERY_KEY,
        (cached) => cached && { ...cached, ...changes },
      ),
    onError: () =>
      showToast({
        tone: "danger",
        title: "Couldn't save the setting",
        message: "Check that the phone has free space, then try again.",
      }),
  });
  return { settings: { ...storedSettings, ...(isPending && variables) }, changeSettings: mutate };
}
