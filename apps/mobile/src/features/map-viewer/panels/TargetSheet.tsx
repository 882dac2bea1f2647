import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { GUTTER } from "../../../ui/theme.ts";
import { listTargets } from "../layers/layer-data.ts";
import type { Viewer } from "../useViewer.ts";
import { TargetRow } from "./TargetRow.tsx";

export function TargetSheet({ viewer }: { viewer: Viewer }): ReactElement {
  const { productType, layer, actions } = viewer;
  return (
    <ModalSheet
      title={productType === "weeds" ? "Weed patches" : "Low zones"}
      isList
      onClose={actions.closeSheet}
    >
      <FlatList
        data={listTargets(layer)}
        keyExtractor={({ rank }) => String(rank)}
        renderItem={({ item }) => <TargetRow target={item} actions={actions} />}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, paddingHorizontal: GUTTER } });
