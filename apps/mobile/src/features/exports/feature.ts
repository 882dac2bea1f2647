import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import type { Feature } from "../../app/feature.ts";
import { deleteExportFiles } from "./export-files.ts";

function ExportCleanupProvider({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  useEffect(() => {
    // The next export repeats a failed deletion, and reports the error.
    deleteExportFiles(account).catch(() => {});
  }, [account]);
  return children;
}

export const exportsFeature: Feature = { Provider: ExportCleanupProvider };
