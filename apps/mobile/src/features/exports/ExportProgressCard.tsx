import { formatByteCount } from "@cropmap/contracts/formatting";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Card } from "../../ui/Card.tsx";
import { ProgressBar } from "../../ui/ProgressBar.tsx";
import { Column, Row } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import type { ExportProgress } from "./download-export.ts";
import type { ExportOption } from "./export-options.ts";

const STAGE_TEXTS: Record<ExportProgress["stage"], string> = {
  syncing: "Step 1 of 3: sending your latest notes",
  preparing: "Step 2 of 3: preparing the file",
  downloading: "Step 3 of 3: downloading",
};

interface ExportProgressCardProps {
  option: ExportOption;
  progress: ExportProgress;
}

export function ExportProgressCard({ option, progress }: ExportProgressCardProps): ReactElement {
  const colors = useColors();
  const progressPct = progress.stage === "syncing" ? 0 : progress.progressPct;
  const total =
    progress.stage === "downloading" ? ` of ${formatByteCount(progress.byteCount)}` : "";
  return (
    <Card>
      <Row gap={12}>
        <option.icon size={22} color={colors.text} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{option.title}</AppText>
          <AppText variant="caption" color="textSecondary" aria-live="polite">
            {STAGE_TEXTS[progress.stage]}
          </AppText>
        </Column>
        <ActivityIndicator color={colors.primary} />
      </Row>
      <ProgressBar label="Export progress" progressPct={progressPct} />
      <Row isSpread isWrapping>
        <AppText variant="caption" color="textSecondary">
          Keep the app open
        </AppText>
        {(progressPct > 0 || total !== "") && (
          <AppText variant="captionStrong" isTabular>
            {`${Math.floor(progressPct)}%${total}`}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
