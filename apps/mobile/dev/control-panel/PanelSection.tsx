import type { PropsWithChildren, ReactElement } from "react";
import { AppText } from "../../src/ui/AppText.tsx";
import { Column } from "../../src/ui/Stack.tsx";

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap={10}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
