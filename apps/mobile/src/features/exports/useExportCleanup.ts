import { useEffect } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { deleteExportFiles } from "./export-files.ts";

/** Deletes the exported files that an earlier launch left for the share sheet. */
export function useExportCleanup(): void {
  const account = useAccount();
  useEffect(() => {
    // The next export repeats a failed deletion, and reports the error.
    deleteExportFiles(account).catch(() => {});
  }, [account]);
}
