import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Text, View } from "react-native";
import { Banner } from "../../src/ui/Banner.tsx";
import { KeyboardSafeView } from "../../src/ui/KeyboardSafeView.tsx";
import { ModalSheet } from "../../src/ui/ModalSheet.tsx";
import { Screen } from "../../src/ui/Screen.tsx";
import { TextField } from "../../src/ui/TextField.tsx";
import { ToastProvider, useToast } from "../../src/ui/Toast.tsx";

describe("KeyboardSafeView, from y=100 to y=844", () => {
  function emitKeyboardEvent(name: string, screenY: number) {
    return act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
  }

  async function renderView() {
    jest
      .mocked(View.prototype.measure)
      .mockImplementation((callback) => callback(0, 0, 390, 744, 0, 100));
    await render(
      <KeyboardSafeView>
        <Text>Form</Text>
      </KeyboardSafeView>,
    );
    await fireEvent(screen.root, "layout");
  }

  afterEach(() => emitKeyboardEvent("keyboardDidHide", 844));

  test("pads by the height that the keyboard covers", async () => {
    await renderView();

    await emitKeyboardEvent("keyboardDidShow", 508);

    expect(screen.root).toHaveStyle({ paddingBottom: 336 });
  });

  test("pads for a keyboard that opened before it mounted", async () => {
    await emitKeyboardEvent("keyboardDidShow", 508);

    await renderView();

    expect(screen.root).toHaveStyle({ paddingBottom: 336 });
  });

  test("removes the padding when the keyboard closes", async () => {
    await renderView();
    await emitKeyboardEvent("keyboardDidShow", 508);

    await emitKeyboardEvent("keyboardDidHide", 844);

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});

describe("screen readers", () => {
  beforeEach(() => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  });

  test("say a text field's error", async () => {
    await render(<TextField label="Name" errorMessage="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a name.");
  });

  test("say a danger banner", async () => {
    await render(<Banner tone="danger" title="Couldn't save" message="Try again." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Couldn't save\nTry again.",
    );
  });

  test("are not interrupted by a neutral banner", async () => {
    await render(<Banner tone="neutral" title="Wind 8 mph" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

test("a toast appears once while a sheet covers the screen", async () => {
  function SaveSheet() {
    const showToast = useToast();
    return (
      <ModalSheet title="Field" onClose={() => {}}>
        <Text onPress={() => showToast({ tone: "success", title: "Saved" })}>Save</Text>
      </ModalSheet>
    );
  }
  await render(
    <ToastProvider>
      <Screen>
        <SaveSheet />
      </Screen>
    </ToastProvider>,
  );

  await fireEvent.press(screen.getByText("Save"));

  expect(screen.getAllByText("Saved", { includeHiddenElements: true })).toHaveLength(1);
});
