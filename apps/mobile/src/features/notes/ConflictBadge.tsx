import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { Badge } from "../../ui/Badge.tsx";
import { Row } from "../../ui/Stack.tsx";

export function ConflictBadge(): ReactElement {
  return (
    <Row>
      <Badge label="Edited on two devices" icon={Copy} tone="warning" />
    </Row>
  );
}
