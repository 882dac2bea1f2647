import {
  Children,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  useRef,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTER } from "../../../ui/theme.ts";

/**
 * Scrolls the child that contains the focused input to the top. The system reveals only the input
 * itself above the keyboard, which leaves its hint or error out of view.
 */
export function InputScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const childOffsetsRef = useRef<number[]>([]);
  const focusedIndexRef = useRef<number | null>(null);

  function scrollToFocusedChild(): void {
    if (focusedIndexRef.current === null) return;
    scrollViewRef.current?.scrollTo({ y: childOffsetsRef.current[focusedIndexRef.current] });
  }

  function setFocusedIndex(index: number | null): void {
    focusedIndexRef.current = index;
    scrollToFocusedChild();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToFocusedChild}
      onContentSizeChange={scrollToFocusedChild}
    >
      {Children.map(children, (child, index) => (
        <View
          onLayout={({ nativeEvent }) => {
            childOffsetsRef.current[index] = nativeEvent.layout.y;
          }}
          onFocus={() => setFocusedIndex(index)}
          onBlur={() => setFocusedIndex(null)}
        >
          {child}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER },
});
