import { formatFieldArea } from "@cropmap/contracts/formatting";
import { calculateAreaHa } from "@cropmap/geo";
import Check from "lucide-react-native/icons/check";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import { type ReactElement, useState } from "react";
import { ListCard } from "../../../ui/Card.tsx";
import { formatShortDate } from "../../../ui/dates.ts";
import { ListRow, type ListRowProps } from "../../../ui/ListRow.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { useColors } from "../../../ui/theme.ts";
import type { ImportDestination } from "../import-plan.ts";

interface DestinationRowProps {
  destinations: ImportDestination[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function describeDestination(destination: ImportDestination): ListRowProps {
  switch (destination.type) {
    case "mission": {
      const { flownAt, createdAt } = destination.mission;
      const subtitle = flownAt
        ? `Part of the flight of ${formatShortDate(flownAt)}`
        : `Completes the mission planned ${formatShortDate(createdAt)}`;
      return { icon: Route, title: destination.field.name, subtitle };
    }
    case "field":
      return { icon: MapIcon, title: destination.field.name, subtitle: "Added as a new flight" };
    case "new_field": {
      const area = formatFieldArea(calculateAreaHa(destination.boundary));
      return { icon: Plus, title: "New field", subtitle: `${area}, drawn around the photos` };
    }
  }
}

/** Shows where a flight goes, and offers the other destinations if there are any. */
export function DestinationRow({
  destinations,
  selectedIndex,
  onSelect,
}: DestinationRowProps): ReactElement {
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDestination(index: number): void {
    onSelect(index);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        {...describeDestination(destinations[selectedIndex])}
        onPress={destinations.length > 1 ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ModalSheet title="Add these photos to" onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {destinations.map((destination, index) => (
              <ListRow
                key={index}
                {...describeDestination(destination)}
                role="radio"
                aria-checked={index === selectedIndex}
                trailing={index === selectedIndex && <Check size={22} color={colors.primary} />}
                onPress={() => selectDestination(index)}
              />
            ))}
          </ListCard>
        </ModalSheet>
      )}
    </>
  );
}
