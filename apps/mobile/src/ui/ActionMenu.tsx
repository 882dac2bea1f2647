import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, useState } from "react";
import { ListCard } from "./Card.tsx";
import { IconButton } from "./IconButton.tsx";
import { ListRow } from "./ListRow.tsx";
import { ModalSheet } from "./ModalSheet.tsx";

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  disabledReason?: string | null;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  buttonLabel?: string;
  buttonVariant?: "floating" | "outlined" | "plain";
}

/** A "…" button that opens a sheet of actions. */
export function ActionMenu({
  title,
  actions,
  buttonLabel = "More actions",
  buttonVariant,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function renderAction({
    label,
    icon,
    onPress,
    isDestructive,
    disabledReason,
  }: MenuAction): ReactElement {
    if (disabledReason)
      return (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          subtitle={disabledReason}
          accessible
          role="button"
          aria-disabled
          color="placeholder"
        />
      );
    return (
      <ListRow
        key={label}
        title={label}
        icon={icon}
        color={isDestructive ? "danger" : "text"}
        trailing={null}
        onPress={() => {
          setIsOpen(false);
          onPress();
        }}
      />
    );
  }

  return (
    <>
      <IconButton
        variant={buttonVariant}
        icon={Ellipsis}
        label={buttonLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <ListCard>{actions.map(renderAction)}</ListCard>
        </ModalSheet>
      )}
    </>
  );
}
