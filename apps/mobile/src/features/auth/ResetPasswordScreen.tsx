import { emailRequestSchema } from "@cropmap/contracts/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { AppText } from "../../ui/AppText.tsx";
import { Button } from "../../ui/Button.tsx";
import { Screen } from "../../ui/Screen.tsx";
import type { AuthScreenProps } from "./auth-routes.ts";
import { EmailField } from "./AuthFields.tsx";
import { RequestError } from "./RequestError.tsx";
import { useSendCodeMutation } from "./useAuthMutations.ts";

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<"ResetPassword">): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const sendCode = useSendCodeMutation("password-reset");
  const submitForm = handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    sendCode.mutate(email, { onSuccess: () => navigation.navigate("NewPassword", { email }) });
  });

  return (
    <Screen
      title="Reset your password"
      hasBackButton
      footer={
        <>
          <RequestError error={sendCode.error} />
          <Button label="Send code" isLoading={sendCode.isPending} onPress={submitForm} />
        </>
      }
    >
      <AppText color="textSecondary">
        Enter your account's e-mail, and we'll send you a code for choosing a new password.
      </AppText>
      <EmailField
        control={control}
        name="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
