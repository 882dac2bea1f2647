import { codeConfirmationSchema } from "@cropmap/contracts/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import type { z } from "zod";
import { AppText } from "../../ui/AppText.tsx";
import { Button } from "../../ui/Button.tsx";
import { Screen } from "../../ui/Screen.tsx";
import type { AuthScreenProps } from "./auth-routes.ts";
import { PasswordField } from "./AuthFields.tsx";
import { CodeInstructions, ResendCodeButton } from "./CodeDelivery.tsx";
import { CodeField } from "./CodeField.tsx";
import { RequestError } from "./RequestError.tsx";
import { useSignInMutation } from "./useAuthMutations.ts";

const formSchema = codeConfirmationSchema.pick({ code: true, password: true });

export function NewPasswordScreen({ route }: AuthScreenProps<"NewPassword">): ReactElement {
  const { email } = route.params;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "", password: "" },
  });
  const { field, fieldState } = useController({ control, name: "code" });
  const reset = useSignInMutation((client, values: z.infer<typeof formSchema>) =>
    client.confirmCode("password-reset", { email, ...values }),
  );
  const submitForm = handleSubmit((values) => {
    if (!reset.isPending) reset.mutate(values);
  });

  return (
    <Screen
      title="Choose a new password"
      hasBackButton
      footer={
        <>
          <RequestError error={reset.error} />
          <Button label="Save and sign in" isLoading={reset.isPending} onPress={submitForm} />
        </>
      }
    >
      <CodeInstructions email={email} />
      <CodeField
        value={field.value}
        onChange={field.onChange}
        onComplete={() => setFocus("password")}
        errorMessage={fieldState.error?.message}
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={() => submitForm()}
      />
      <ResendCodeButton purpose="password-reset" email={email} />
      <AppText variant="caption" color="textSecondary" isCentered>
        Your other phones will ask for the new password.
      </AppText>
    </Screen>
  );
}
