import { EMAIL_CODE_LENGTH } from "@cropmap/contracts/auth";
import { range } from "es-toolkit";
import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Column, Row } from "../../ui/Stack.tsx";
import { RADIUS, TOUCH_TARGET, useColors } from "../../ui/theme.ts";
import { useAnnouncement } from "../../ui/useAnnouncement.ts";

export interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit leaves all digits entered. */
  onComplete: () => void;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** One box for each digit, under a single invisible input so that paste and autofill work. */
export function CodeField({
  value,
  onChange,
  onComplete,
  errorMessage,
  ref,
}: CodeFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  function handleTextChange(text: string): void {
    const code = text.replace(/\D/g, "").slice(0, EMAIL_CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === EMAIL_CODE_LENGTH) onComplete();
  }

  function getBorderColor(index: number): string {
    if (errorMessage) return colors.danger;
    const activeIndex = Math.min(value.length, EMAIL_CODE_LENGTH - 1);
    return isFocused && index === activeIndex ? colors.primary : colors.borderStrong;
  }

  return (
    <Column gap={6}>
      <AppText variant="caption" color="textSecondary">
        Code
      </AppText>
      <View>
        <Row aria-hidden>
          {range(EMAIL_CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                { borderColor: getBorderColor(index), backgroundColor: colors.surface },
              ]}
            >
              <AppText variant="title" isTabular>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label="Code"
          value={value}
          onChangeText={handleTextChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: TOUCH_TARGET.primary,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: "transparent" },
});
