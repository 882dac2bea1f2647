import { MIN_PASSWORD_LENGTH } from "@cropmap/contracts/auth";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { FormTextField } from "../../ui/FormTextField.tsx";
import { IconButton } from "../../ui/IconButton.tsx";
import type { TextFieldProps } from "../../ui/TextField.tsx";

interface AuthFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(
  props: AuthFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      label="E-mail"
      placeholder="you@farm.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: AuthFieldProps<Values> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? "Hide password" : "Show password"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
