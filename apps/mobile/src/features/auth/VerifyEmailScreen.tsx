import type { ReactElement } from "react";
import { Button } from "../../ui/Button.tsx";
import { Screen } from "../../ui/Screen.tsx";
import type { AuthScreenProps } from "./auth-routes.ts";
import { CodeInstructions, ResendCodeButton } from "./CodeDelivery.tsx";
import { CodeField } from "./CodeField.tsx";
import { RequestError } from "./RequestError.tsx";
import { ACCOUNT_OPEN_FAILURE_MESSAGE } from "./useAuthMutations.ts";
import { useCodeForm } from "./useCodeForm.ts";

export function VerifyEmailScreen({ route }: AuthScreenProps<"VerifyEmail">): ReactElement {
  const { email } = route.params;
  const form = useCodeForm("sign-up", route.params);
  return (
    <Screen
      title="Verify your e-mail"
      hasBackButton
      footer={
        <>
          <RequestError error={form.requestError} fallback={ACCOUNT_OPEN_FAILURE_MESSAGE} />
          <Button label="Verify" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <CodeInstructions email={email} />
      <CodeField {...form.codeFieldProps} onComplete={form.submitForm} />
      <ResendCodeButton purpose="sign-up" email={email} onSent={form.resetCode} />
    </Screen>
  );
}
