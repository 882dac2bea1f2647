import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Column } from "../../ui/Stack.tsx";

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap={8} style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: 8 } });
