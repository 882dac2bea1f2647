import { useMutation } from "@tanstack/react-query";
import { throttle } from "es-toolkit";
import { useEffect, useRef, useState } from "react";
import { useAccount } from "../../../account/AccountContext.ts";
import type { ExternalFile } from "../../../services/file-system.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import { usePermission } from "../../../services/usePermission.ts";
import { type ImportOrigin, type ImportPlan, planImport } from "../import-plan.ts";
import { type RejectedFile, scanFiles, type ScanProgress } from "../scan-files.ts";

const PROGRESS_INTERVAL_MILLIS = 100;

export interface ScannedCard {
  plan: ImportPlan;
  freeByteCount: number;
}

export interface CardScan {
  /** Opens the system's directory picker, then reads the picked files. */
  pickCard: () => void;
  isPending: boolean;
  hasFailed: boolean;
  /** Null until the picker has returned. */
  progress: ScanProgress | null;
  card: ScannedCard | null;
  /** Photos lack a position, and the `mediaLocation` permission is denied. */
  hasRedactedPositions: boolean;
  dismissRedactionNotice: () => void;
}

function lacksPosition({ code }: RejectedFile): boolean {
  return code === "no_position" || code === "invalid_position";
}

export function useCardScan(origin: ImportOrigin): CardScan {
  const { database, fileSystem } = useAccount();
  const { pickers } = useServices();
  const [progress, setProgress] = useState<ScanProgress | null>(null);
  const [card, setCard] = useState<ScannedCard | null>(null);
  const [hasRedactedPositions, setHasRedactedPositions] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  const pickedFilesRef = useRef<ExternalFile[]>([]);
  const permission = usePermission("mediaLocation");

  /** Opens the picker unless `knownFiles` is given. */
  async function scanCard(knownFiles: ExternalFile[] | null): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const files = knownFiles ?? (await pickers.pickDirectory());
    if (!files) return;
    pickedFilesRef.current = files;
    setHasRedactedPositions(false);
    const isGranted = await permission.requestPermission();

    setCard(null);
    setProgress({ scannedCount: 0, fileCount: files.length, remainingSeconds: null });
    const onProgress = throttle(setProgress, PROGRESS_INTERVAL_MILLIS);
    const scan = await scanFiles(fileSystem, files, { signal, onProgress }).finally(
      onProgress.flush,
    );
    const plan = await planImport(database, scan, origin);
    setCard({ plan, freeByteCount: await fileSystem.getFreeByteCount() });
    setHasRedactedPositions(!isGranted && scan.rejectedFiles.some(lacksPosition));
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: scanCard,
    onSettled: () => setProgress(null),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  // The user has returned from granting the permission in the system settings.
  const needsRescan = hasRedactedPositions && permission.status === "granted";
  useEffect(() => {
    if (needsRescan) mutate(pickedFilesRef.current);
  }, [needsRescan, mutate]);

  return {
    pickCard: () => mutate(null),
    isPending,
    hasFailed: isError,
    progress,
    card,
    hasRedactedPositions,
    dismissRedactionNotice: () => setHasRedactedPositions(false),
  };
}
