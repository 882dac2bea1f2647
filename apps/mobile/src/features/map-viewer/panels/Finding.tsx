import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Row } from "../../../ui/Stack.tsx";

/** The headline of a layer, and the figure that qualifies it. */
export function Finding({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Row isSpread isWrapping style={styles.finding}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="subtitle" color="textSecondary">
        {detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ finding: { alignItems: "baseline", rowGap: 0 } });
