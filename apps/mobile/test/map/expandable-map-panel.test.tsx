import { useBottomSheet, useBottomSheetGestureHandlers } from "@gorhom/bottom-sheet";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef, type Ref, useImperativeHandle } from "react";
import { Text } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ExpandableMapPanel } from "../../src/map/ExpandableMapPanel.tsx";
import { simulateAndroidBack } from "../support/android-back.ts";

const CONTAINER_HEIGHT = 700;
const COLLAPSED_HEIGHT = 200;
const EXPANDED_TOP = 0;
const DRAG_HANDLERS = ["handlePanGestureHandler", "contentPanGestureHandler"] as const;

type Sheet = ReturnType<typeof useBottomSheet> & ReturnType<typeof useBottomSheetGestureHandlers>;

/** Exposes the enclosing sheet, whose gestures have no test IDs. */
function SheetProbe({ ref }: { ref: Ref<Sheet> }) {
  const sheet = { ...useBottomSheet(), ...useBottomSheetGestureHandlers() };
  useImperativeHandle(ref, () => sheet);
  return null;
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

/** Lays out the nearest ancestor of `element` that has an `onLayout`. */
async function setHeight(element: ReturnType<typeof screen.getByText>, height: number) {
  let view = element;
  while (!view.props.onLayout) view = view.parent!;
  await fireEvent(view, "layout", { nativeEvent: { layout: { width: 390, height } } });
  await finishAnimations();
}

function setContainerHeight(height: number) {
  return setHeight(screen.getByText("Header"), height);
}

async function renderExpandedPanel(handlerName: (typeof DRAG_HANDLERS)[number]) {
  const sheetRef = createRef<Sheet>();
  await render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <ExpandableMapPanel
          collapsedHeight={COLLAPSED_HEIGHT}
          topInset={100}
          header={<Text>Header</Text>}
          footer={<Text>Footer</Text>}
          onHeightChange={jest.fn()}
        >
          <SheetProbe ref={sheetRef} />
        </ExpandableMapPanel>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  await setHeight(screen.getByLabelText("Bottom sheet handle"), 24);
  await setContainerHeight(CONTAINER_HEIGHT);

  const handler = sheetRef.current![handlerName];
  const event = { translationY: -600, velocityY: 0 } as Parameters<
    typeof handler.handleOnChange
  >[0] &
    Parameters<typeof handler.handleOnEnd>[0];
  handler.handleOnStart(event);
  handler.handleOnChange(event);
  handler.handleOnEnd(event);
  await finishAnimations();
  return { getSheetTop: () => sheetRef.current!.animatedPosition.get() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(DRAG_HANDLERS)("a panel dragged fully up by its %s", (handlerName) => {
  test("stays expanded when the footer grows", async () => {
    const { getSheetTop } = await renderExpandedPanel(handlerName);

    await setHeight(screen.getByText("Footer"), 120);
    await setContainerHeight(CONTAINER_HEIGHT - 120);

    expect(getSheetTop()).toBe(EXPANDED_TOP);
  });

  test("stays expanded when the window shrinks", async () => {
    const { getSheetTop } = await renderExpandedPanel(handlerName);

    await setContainerHeight(500);

    expect(getSheetTop()).toBe(EXPANDED_TOP);
  });

  test("collapses on Android's back press", async () => {
    const pressBack = simulateAndroidBack();
    const { getSheetTop } = await renderExpandedPanel(handlerName);
    expect(getSheetTop()).toBe(EXPANDED_TOP);

    await pressBack();
    await finishAnimations();

    expect(getSheetTop()).toBe(CONTAINER_HEIGHT - COLLAPSED_HEIGHT);
  });
});
