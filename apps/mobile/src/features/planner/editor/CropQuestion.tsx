import { CROP_IDS, CROP_NAMES, type CropId } from "@cropmap/contracts/crops";
import { useMutation } from "@tanstack/react-query";
import Sprout from "lucide-react-native/icons/sprout";
import { type ReactNode, useState } from "react";
import { useAccount } from "../../../account/AccountContext.ts";
import { updateField } from "../../../database/records.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Chip } from "../../../ui/Chip.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { useReadOnlyReason } from "../../fields/useReadOnlyReason.ts";

const TITLE = "What's growing here?";

/** Stores the crop of a field that has none. Renders nothing while fields are read-only. */
export function CropQuestion({ fieldId }: { fieldId: string }): ReactNode {
  const { database } = useAccount();
  const isReadOnly = useReadOnlyReason() !== null;
  const [isOpen, setIsOpen] = useState(false);
  const saving = useMutation({
    mutationFn: (crop: CropId) => updateField(database, fieldId, { crop }),
  });
  if (isReadOnly) return null;
  return (
    <>
      <Banner tone="info" icon={Sprout} title={TITLE} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={TITLE} onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">
            Plant counts and weed maps depend on it. Any crop not listed is treated as a row crop.
          </AppText>
          <Row isWrapping>
            {CROP_IDS.map((crop) => (
              <Chip key={crop} label={CROP_NAMES[crop]} onPress={() => saving.mutate(crop)} />
            ))}
          </Row>
          {saving.isError && <Banner tone="danger" title="Couldn't save the crop. Try again." />}
        </ModalSheet>
      )}
    </>
  );
}
