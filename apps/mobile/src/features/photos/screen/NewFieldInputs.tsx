import { CROP_IDS, CROP_NAMES } from "@cropmap/contracts/crops";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Chip } from "../../../ui/Chip.tsx";
import { FormTextField } from "../../../ui/FormTextField.tsx";
import { Column } from "../../../ui/Stack.tsx";
import type { ImportFormValues } from "./import-form.ts";

interface NewFieldInputsProps {
  index: number;
  control: Control<ImportFormValues>;
}

export function NewFieldInputs({ index, control }: NewFieldInputsProps): ReactElement {
  const { field: cropInput } = useController({ control, name: `choices.${index}.crop` });
  return (
    <Column gap={12} style={styles.section}>
      <View style={styles.inset}>
        <FormTextField
          control={control}
          name={`choices.${index}.fieldName`}
          label="Field name"
          autoCapitalize="words"
          enterKeyHint="done"
          selectTextOnFocus
        />
      </View>
      <Column gap={6}>
        <AppText variant="caption" color="textSecondary" style={styles.inset}>
          Crop (optional)
        </AppText>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.inset, styles.chips]}
        >
          {CROP_IDS.map((cropId) => (
            <Chip
              key={cropId}
              label={CROP_NAMES[cropId]}
              isSelected={cropId === cropInput.value}
              onPress={() => cropInput.onChange(cropId === cropInput.value ? null : cropId)}
            />
          ))}
        </ScrollView>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 14 },
  inset: { paddingHorizontal: 14 },
  chips: { gap: 8 },
});
