import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import type { ReactElement } from "react";
import { AppText } from "../../../ui/AppText.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import type { PlannedProduct } from "./planned-products.ts";

export function ProductList({ products }: { products: PlannedProduct[] }): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading">
        Maps from this flight
      </AppText>
      <ListCard>
        {products.map(({ type, name, advice }) => (
          <ListRow
            key={type}
            accessible
            icon={advice ? CircleMinus : CircleCheck}
            color={advice ? "textSecondary" : "success"}
            title={name}
            subtitle={advice ?? "Included"}
          />
        ))}
      </ListCard>
    </>
  );
}
