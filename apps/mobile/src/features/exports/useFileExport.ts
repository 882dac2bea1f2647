import type { ExportRequest } from "@cropmap/contracts/export";
import { formatByteCount } from "@cropmap/contracts/formatting";
import { useEffect, useRef, useState } from "react";
import { useAccount, useSettings } from "../../account/AccountContext.ts";
import { getUserMessage } from "../../api/api-error.ts";
import { useColorRamp } from "../../map/useColorRamp.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { useConfirmation } from "../../ui/Confirmation.tsx";
import { StorageFullError } from "../offline-maps/free-space.ts";
import {
  downloadExport,
  type ExportContext,
  type ExportProgress,
  type ExportedFile,
} from "./download-export.ts";

type ExportChoice = Pick<ExportRequest, "content" | "format" | "missionId">;

interface FileExport {
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  errorMessage: string | null;
  startExport: (choice: ExportChoice) => Promise<void>;
  cancelExport: () => void;
  dismissError: () => void;
}

function describeError(error: unknown): string {
  return error instanceof StorageFullError
    ? `This phone is too full. Free up ${formatByteCount(error.missingByteCount)} and try again.`
    : getUserMessage(error);
}

/** Unmounting cancels a running export. */
export function useFileExport(
  fieldId: string,
  onExported: (file: ExportedFile) => void,
): FileExport {
  const account = useAccount();
  const { fileTransfer, network, wakeLock } = useServices();
  const { units, isWifiOnly } = useSettings();
  const ramp = useColorRamp();
  const requestConfirmation = useConfirmation();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  function createContext(signal: AbortSignal): ExportContext {
    return {
      account,
      fileTransfer,
      network,
      isWifiOnly,
      signal,
      onProgress(nextProgress) {
        if (!signal.aborted) setProgress(nextProgress);
      },
      async requireConfirmation(request) {
        if (await requestConfirmation(request)) return;
        cancelExport();
        throw new Error(`The user declined confirmation title=${request.title}`);
      },
    };
  }

  async function startExport(choice: ExportChoice): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const releaseLock = wakeLock.acquireLock();
    setErrorMessage(null);
    try {
      const request = { ...choice, units, ramp, timeZone };
      const file = await downloadExport(createContext(signal), fieldId, request);
      if (!signal.aborted) onExported(file);
    } catch (error) {
      if (!signal.aborted) setErrorMessage(describeError(error));
    } finally {
      releaseLock();
      if (!signal.aborted) setProgress(null);
    }
  }

  return {
    progress,
    errorMessage,
    startExport,
    cancelExport,
    dismissError: () => setErrorMessage(null),
  };
}
