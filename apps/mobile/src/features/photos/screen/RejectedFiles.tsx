import { formatCount, formatNumber } from "@cropmap/contracts/formatting";
import { groupBy } from "es-toolkit";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { Column } from "../../../ui/Stack.tsx";
import type { RejectedFile } from "../scan-files.ts";

const ROW_NAME_COUNT = 2;
const SHEET_NAME_COUNT = 200;

function formatFileNames(files: RejectedFile[], maxNameCount: number): string {
  const lines = files.slice(0, maxNameCount).map(({ fileName }) => fileName);
  const omittedCount = files.length - lines.length;
  if (omittedCount > 0) lines.push(`and ${formatNumber(omittedCount)} more`);
  return lines.join("\n");
}

/** The files that an import leaves out, grouped by reason. */
export function RejectedFiles({ files }: { files: RejectedFile[] }): ReactNode {
  if (files.length === 0) return null;
  return (
    <Column gap={8} style={styles.section}>
      <AppText role="heading" variant="heading">
        {formatCount(files.length, "file")} left out
      </AppText>
      <ListCard>
        {Object.entries(groupBy(files, ({ code }) => code)).map(([code, group]) => (
          <ReasonRow key={code} files={group} />
        ))}
      </ListCard>
    </Column>
  );
}

function ReasonRow({ files }: { files: RejectedFile[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [{ reason }] = files;
  return (
    <>
      <ListRow
        icon={FileX}
        title={reason}
        subtitle={formatFileNames(files, ROW_NAME_COUNT)}
        onPress={files.length > ROW_NAME_COUNT ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ModalSheet
          title={`${formatCount(files.length, "file")} left out`}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText>{reason}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatFileNames(files, SHEET_NAME_COUNT)}
          </AppText>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 8 },
});
