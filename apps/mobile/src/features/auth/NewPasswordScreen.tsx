import { MIN_PASSWORD_LENGTH } from "@cropmap/contracts/auth";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button.tsx";
import { Screen } from "../../ui/Screen.tsx";
import type { AuthScreenProps } from "./auth-routes.ts";
import { PasswordField } from "./AuthFields.tsx";
import { CodeInstructions, ResendCodeButton } from "./CodeDelivery.tsx";
import { CodeField } from "./CodeField.tsx";
import { RequestError } from "./RequestError.tsx";
import { ACCOUNT_OPEN_FAILURE_MESSAGE } from "./useAuthMutations.ts";
import { useCodeForm } from "./useCodeForm.ts";

export function NewPasswordScreen({ route }: AuthScreenProps<"NewPassword">): ReactElement {
  const { email } = route.params;
  const form = useCodeForm("password-reset", { email });
  return (
    <Screen
      title="Choose a new password"
      hasBackButton
      footer={
        <>
          <RequestError error={form.requestError} fallback={ACCOUNT_OPEN_FAILURE_MESSAGE} />
          <Button
            label="Save and sign in"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <CodeInstructions email={email} />
      <CodeField {...form.codeFieldProps} onComplete={() => form.setFocus("password")} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other phones will ask for it.`}
        onSubmitEditing={form.submitForm}
      />
      <ResendCodeButton purpose="password-reset" email={email} onSent={form.resetCode} />
    </Screen>
  );
}
