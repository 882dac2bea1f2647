import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { ListCard } from "../../ui/Card.tsx";
import { ListRow } from "../../ui/ListRow.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import type { ExportOption } from "./export-options.ts";

interface ExportOptionListProps {
  options: ExportOption[];
  selectedOption: ExportOption;
  onSelect: (content: ExportOption["content"]) => void;
}

export function ExportOptionList({
  options,
  selectedOption,
  onSelect,
}: ExportOptionListProps): ReactElement {
  const colors = useColors();

  function renderOption(option: ExportOption): ReactElement {
    const isSelected = option === selectedOption;
    const Indicator = isSelected ? CircleCheck : Circle;
    return (
      <ListRow
        key={option.content}
        role="radio"
        aria-checked={isSelected}
        icon={option.icon}
        title={option.title}
        subtitle={option.subtitle}
        trailing={<Indicator size={22} color={isSelected ? colors.primary : colors.placeholder} />}
        onPress={() => onSelect(option.content)}
      />
    );
  }

  return (
    <Column role="radiogroup" aria-label="What to export">
      <ListCard>{options.map(renderOption)}</ListCard>
    </Column>
  );
}
