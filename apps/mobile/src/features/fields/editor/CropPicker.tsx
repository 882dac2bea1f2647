import { CROP_IDS, getCropName, isCropId } from "@cropmap/contracts/crops";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useSettings } from "../../../account/AccountContext.ts";
import { Button } from "../../../ui/Button.tsx";
import { Chip } from "../../../ui/Chip.tsx";
import { FormTextField } from "../../../ui/FormTextField.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { TextField } from "../../../ui/TextField.tsx";
import { type FieldForm, INPUT_UNITS } from "./field-form.ts";
import { InputScrollView } from "./InputScrollView.tsx";

const COMMON_CROPS: string[] = CROP_IDS.slice(0, 3);

/** The common crops as chips. "More" opens every crop and the optional planting values. */
export function CropPicker({ form }: { form: FieldForm }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field: cropInput, fieldState } = useController({ control: form.control, name: "crop" });
  const inputUnits = INPUT_UNITS[useSettings().units];
  const crop = cropInput.value;
  const visibleCrops =
    !crop || COMMON_CROPS.includes(crop) ? COMMON_CROPS : [COMMON_CROPS[0], crop];

  function renderChip(option: string): ReactElement {
    const isSelected = option === crop;
    return (
      <Chip
        key={option}
        label={getCropName(option)}
        isSelected={isSelected}
        onPress={() => cropInput.onChange(isSelected ? "" : option)}
      />
    );
  }

  /** The sheet stays open while one of its values is invalid, so that the error is visible. */
  async function closeSheet(): Promise<void> {
    const isValid = await form.trigger(
      ["crop", "rowSpacingCm", "seedingRatePerAcre", "obstacleHeightM"],
      { shouldFocus: true },
    );
    if (isValid) setIsSheetOpen(false);
  }

  return (
    <Row isWrapping>
      {visibleCrops.map(renderChip)}
      <Chip label="More" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ModalSheet
          title="Crop and planting"
          isList
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <InputScrollView>
            <Row isWrapping>{CROP_IDS.map(renderChip)}</Row>
            <OtherCropField
              crop={crop}
              onChange={cropInput.onChange}
              errorMessage={fieldState.error?.message}
            />
            <FormTextField
              control={form.control}
              name="rowSpacingCm"
              label="Row spacing (optional)"
              unit={inputUnits.rowSpacingCm.name}
              hint="Makes plant counts more accurate."
              inputMode="decimal"
            />
            <FormTextField
              control={form.control}
              name="seedingRatePerAcre"
              label="Seeding rate (optional)"
              unit={inputUnits.seedingRatePerAcre.name}
              hint="Shows what share of the seed emerged."
              inputMode="numeric"
            />
            <FormTextField
              control={form.control}
              name="obstacleHeightM"
              label="Tallest obstacle (optional)"
              unit={inputUnits.obstacleHeightM.name}
              hint="Trees, poles or bins. Flights stay well above it."
              inputMode="decimal"
            />
          </InputScrollView>
        </ModalSheet>
      )}
    </Row>
  );
}

interface OtherCropFieldProps {
  crop: string;
  onChange: (crop: string) => void;
  errorMessage?: string;
}

function OtherCropField({ crop, onChange, errorMessage }: OtherCropFieldProps): ReactElement {
  // Typing "corn silage" passes through the ID "corn", which must not clear the text.
  const [typedText, setTypedText] = useState("");
  return (
    <TextField
      label="Another crop"
      value={isCropId(crop) && crop !== typedText ? "" : crop}
      errorMessage={errorMessage}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(text);
      }}
    />
  );
}
