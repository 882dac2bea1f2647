import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { AppText } from "./AppText.tsx";
import { Column, Row } from "./Stack.tsx";
import { FONTS, RADIUS, TEXT_STYLES, TOUCH_TARGET, useColors } from "./theme.ts";
import { useAnnouncement } from "./useAnnouncement.ts";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Leaves the label to screen readers, for a search box whose placeholder repeats it. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  hint?: string;
  icon?: LucideIcon;
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  hint,
  icon: Icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const borderColor = errorMessage ? colors.danger : validBorderColor;
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <Row
        style={[
          styles.frame,
          { borderColor, backgroundColor: colors.surface },
          !trailing && styles.framePadding,
        ]}
      >
        {Icon && <Icon size={20} color={colors.placeholder} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {unit ? <AppText color="textSecondary">{unit}</AppText> : null}
        {trailing}
      </Row>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 14, borderWidth: 1.5, borderRadius: RADIUS.input },
  framePadding: { paddingRight: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET.minimum,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 120, paddingVertical: 12, textAlignVertical: "top" },
});
