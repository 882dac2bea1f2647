import { type LatLng, parseCoordinates } from "@cropmap/geo";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { Button } from "../../../ui/Button.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";
import { TextField } from "../../../ui/TextField.tsx";

export function CoordinatesButton({
  onSubmit,
}: {
  onSubmit: (position: LatLng) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState("");
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitText(): void {
    const position = parseCoordinates(text);
    if (!position) return setRejectedText(text);
    setIsOpen(false);
    onSubmit(position);
  }

  return (
    <>
      <IconButton icon={Search} label="Go to coordinates" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet
          title="Go to coordinates"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Go" onPress={submitText} />}
        >
          <TextField
            label="Latitude, longitude"
            placeholder="41.5923, -93.6220"
            hint="You can paste them from any map app."
            errorMessage={
              text === rejectedText
                ? "Enter latitude, then longitude, like 41.5923, -93.6220."
                : undefined
            }
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitText}
            autoFocus
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="go"
          />
        </ModalSheet>
      )}
    </>
  );
}
