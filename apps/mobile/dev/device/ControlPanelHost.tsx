import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { IconButton } from "../../src/ui/IconButton.tsx";
import { ModalSheet } from "../../src/ui/ModalSheet.tsx";
import { ControlPanel, type ControlPanelProps } from "../control-panel/ControlPanel.tsx";

/** Shows `children` under a floating button that opens the control panel. */
export function ControlPanelHost({
  children,
  ...panelProps
}: PropsWithChildren<ControlPanelProps>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      {children}
      <View style={styles.button}>
        <IconButton
          variant="floating"
          icon={SlidersHorizontal}
          label="Simulator controls"
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <ModalSheet title="Simulator" onClose={() => setIsOpen(false)}>
          <ControlPanel {...panelProps} />
        </ModalSheet>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ button: { position: "absolute", left: 4, top: "25%" } });
