import { codeConfirmationSchema } from "@cropmap/contracts/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Button } from "../../ui/Button.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import type { AuthScreenProps } from "./auth-routes.ts";
import { EmailField, PasswordField } from "./AuthFields.tsx";
import { RequestError } from "./RequestError.tsx";
import { useSendCodeMutation } from "./useAuthMutations.ts";

const formSchema = codeConfirmationSchema.pick({ email: true, password: true });

export function CreateAccountScreen({
  navigation,
  route,
}: AuthScreenProps<"CreateAccount">): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params.email, password: "" },
  });
  const isLandscape = useIsLandscape();
  const sendCode = useSendCodeMutation("sign-up");
  const submitForm = handleSubmit((values) => {
    if (sendCode.isPending) return;
    sendCode.mutate(values.email, { onSuccess: () => navigation.navigate("VerifyEmail", values) });
  });

  return (
    <Screen
      title="Create an account"
      hasBackButton
      footer={
        <>
          <RequestError error={sendCode.error} />
          <Button label="Create account" isLoading={sendCode.isPending} onPress={submitForm} />
        </>
      }
    >
      <AppText color="textSecondary">
        One account keeps your fields, maps and notes on all your phones.
      </AppText>
      <View style={[styles.fields, isLandscape && styles.fieldRow]}>
        <Column isFlexible={isLandscape}>
          <EmailField
            control={control}
            name="email"
            autoFocus
            hint="We'll send a code to check that it's yours."
            onSubmitEditing={() => setFocus("password")}
          />
        </Column>
        <Column isFlexible={isLandscape}>
          <PasswordField
            control={control}
            name="password"
            isNew
            onSubmitEditing={() => submitForm()}
          />
        </Column>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12 }, fieldRow: { flexDirection: "row" } });
