import { formatCount } from "@cropmap/contracts/formatting";
import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "../../../ui/Button.tsx";

const INITIAL_ITEM_COUNT = 5;
const PAGE_ITEM_COUNT = 20;

interface PagedListProps<Item> {
  /** Newest first. */
  items: Item[];
  itemName: "flight" | "mission";
  children: (shownItems: Item[]) => ReactNode;
}

/** Limits how much of a list is mounted, because a list inside a scrolling panel cannot be virtualized. */
export function PagedList<Item>({ items, itemName, children }: PagedListProps<Item>): ReactElement {
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(items.length - shownCount, PAGE_ITEM_COUNT);
  return (
    <>
      {children(items.slice(0, shownCount))}
      {nextCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={`Show ${formatCount(nextCount, `older ${itemName}`)}`}
          onPress={() => setShownCount(shownCount + PAGE_ITEM_COUNT)}
        />
      )}
    </>
  );
}
