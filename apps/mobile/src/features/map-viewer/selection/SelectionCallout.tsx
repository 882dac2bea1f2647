import type { ScoutNote } from "@cropmap/contracts/scout-note";
import { useNavigation } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import Pencil from "lucide-react-native/icons/pencil";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "../../../account/AccountContext.ts";
import { formatDateTime } from "../../../ui/dates.ts";
import { Row } from "../../../ui/Stack.tsx";
import { RADIUS, useColors } from "../../../ui/theme.ts";
import { Touchable } from "../../../ui/Touchable.tsx";
import { useAnnouncement } from "../../../ui/useAnnouncement.ts";
import { ConflictBadge } from "../../notes/ConflictBadge.tsx";
import { getNoteTitle } from "../../notes/note-form.ts";
import { describeTarget, getTargetName, type Target } from "../layers/targets.ts";
import type { Viewer } from "../useViewer.ts";
import { Callout } from "./Callout.tsx";
import { CalloutText } from "./CalloutText.tsx";
import { PointReading } from "./PointReading.tsx";
import { getSelectedPosition } from "./selection.ts";

export function SelectionCallout({ viewer }: { viewer: Viewer }): ReactElement | null {
  const { controller, notes, actions } = viewer;
  const { selection } = viewer.state;
  const note = notes.find(({ id }) => selection?.type === "note" && id === selection.noteId);
  const position = note ?? getSelectedPosition(selection);
  if (!position) return null;
  return (
    <Callout controller={controller} position={position} onClose={actions.clearSelection}>
      {note && <NoteSummary note={note} />}
      {selection?.type === "point" && <PointReading viewer={viewer} tap={selection} />}
      {selection?.type === "target" && (
        <TargetSummary target={selection.target} onNavigate={actions.navigateTo} />
      )}
    </Callout>
  );
}

function NoteSummary({ note }: { note: ScoutNote }): ReactElement {
  const navigation = useNavigation();
  useAnnouncement(getNoteTitle(note));
  return (
    <Touchable
      aria-label={`Edit note: ${getNoteTitle(note)}`}
      onPress={() => navigation.navigate("NoteEditor", { noteId: note.id })}
    >
      <CalloutText variant="bodyStrong" numberOfLines={2}>
        {getNoteTitle(note)}
      </CalloutText>
      <CalloutText variant="caption" color="textSecondary">
        {formatDateTime(note.createdAt) + (note.photoId ? " · With photo" : "")}
      </CalloutText>
      {note.isConflictCopy && <ConflictBadge />}
      <ActionLabel icon={Pencil} label="Edit note" />
    </Touchable>
  );
}

interface TargetSummaryProps {
  target: Target;
  onNavigate: (target: Target) => void;
}

function TargetSummary({ target, onNavigate }: TargetSummaryProps): ReactElement {
  const { units } = useSettings();
  useAnnouncement(getTargetName(target));
  return (
    <Touchable onPress={() => onNavigate(target)}>
      <CalloutText variant="bodyStrong">{getTargetName(target)}</CalloutText>
      <CalloutText variant="caption" color="textSecondary">
        {describeTarget(target, units)}
      </CalloutText>
      <ActionLabel icon={Navigation} label="Navigate to" />
    </Touchable>
  );
}

/** Names what a press does. The whole callout is the touch target. */
function ActionLabel({ icon: Icon, label }: { icon: LucideIcon; label: string }): ReactElement {
  const colors = useColors();
  return (
    <Row gap={6} style={[styles.action, { backgroundColor: colors.primary }]}>
      <Icon size={15} color={colors.onPrimary} />
      <CalloutText variant="captionStrong" color="onPrimary">
        {label}
      </CalloutText>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: "flex-start",
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
});
