import { codeConfirmationSchema } from "@cropmap/contracts/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { Button } from "../../ui/Button.tsx";
import { Screen } from "../../ui/Screen.tsx";
import type { AuthScreenProps } from "./auth-routes.ts";
import { CodeInstructions, ResendCodeButton } from "./CodeDelivery.tsx";
import { CodeField } from "./CodeField.tsx";
import { RequestError } from "./RequestError.tsx";
import { useSignInMutation } from "./useAuthMutations.ts";

const formSchema = codeConfirmationSchema.pick({ code: true });

export function VerifyEmailScreen({ route }: AuthScreenProps<"VerifyEmail">): ReactElement {
  const { email, password } = route.params;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const { field, fieldState } = useController({ control, name: "code" });
  const verification = useSignInMutation((client, code: string) =>
    client.confirmCode("sign-up", { email, password, code }),
  );
  const submitForm = handleSubmit(({ code }) => verification.mutate(code));

  return (
    <Screen
      title="Verify your e-mail"
      hasBackButton
      footer={<Button label="Verify" isLoading={verification.isPending} onPress={submitForm} />}
    >
      <CodeInstructions email={email} />
      <CodeField
        value={field.value}
        onChange={field.onChange}
        onComplete={() => submitForm()}
        errorMessage={fieldState.error?.message}
      />
      <RequestError error={verification.error} />
      <ResendCodeButton purpose="sign-up" email={email} />
    </Screen>
  );
}
