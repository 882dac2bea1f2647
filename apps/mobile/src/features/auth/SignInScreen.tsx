import { signInRequestSchema } from "@cropmap/contracts/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import { useFocusEffect } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import { useCallback, type PropsWithChildren, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import type { z } from "zod";
import type { Account } from "../../account/account.ts";
import { useSession } from "../../account/SessionContext.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { Column, Row } from "../../ui/Stack.tsx";
import { TOUCH_TARGET } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import { AppLogo } from "./AppLogo.tsx";
import type { AuthScreenProps } from "./auth-routes.ts";
import { EmailField, PasswordField } from "./AuthFields.tsx";
import { RequestError } from "./RequestError.tsx";
import { SignInLayout } from "./SignInLayout.tsx";
import { ACCOUNT_OPEN_FAILURE_MESSAGE, useSignInMutation } from "./useAuthMutations.ts";

const formSchema = signInRequestSchema.omit({ deviceId: true });

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">): ReactElement {
  const expiredAccount = useSession().state.account;
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: expiredAccount?.user.email ?? "", password: "" },
  });
  const signIn = useSignInMutation((client, values: z.infer<typeof formSchema>) =>
    client.signIn(values),
  );
  const signOn = useSignInMutation((client) => client.signOn());
  const isLandscape = useIsLandscape();
  const latestAttempt = signOn.submittedAt > signIn.submittedAt ? signOn : signIn;
  const submitForm = handleSubmit((values) => {
    if (!signIn.isPending) signIn.mutate(values);
  });

  return (
    <SignInLayout>
      <Column gap={8}>
        <Row gap={10}>
          <AppLogo size={40} />
          <AppText role="heading" variant="title">
            Drone Crop Mapping
          </AppText>
        </Row>
        {(expiredAccount || !isLandscape) && (
          <AppText variant="subtitle" color="textSecondary">
            {expiredAccount
              ? "Sign in again to sync. Your work on this phone is safe."
              : "Map your fields, then walk straight to the problem."}
          </AppText>
        )}
      </Column>
      <View>
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
        <Row isSpread isWrapping style={styles.passwordHeader}>
          <AppText variant="caption" color="textSecondary" style={styles.passwordHeaderText}>
            Password
          </AppText>
          <Touchable
            onPress={() => navigation.navigate("ResetPassword", { email: getValues("email") })}
            style={styles.resetLink}
          >
            <AppText variant="captionStrong" color="primary" style={styles.passwordHeaderText}>
              Forgot password?
            </AppText>
          </Touchable>
        </Row>
        <PasswordField
          control={control}
          name="password"
          isLabelHidden
          placeholder="Your password"
          onSubmitEditing={() => submitForm()}
        />
      </View>
      <RequestError error={latestAttempt.error} fallback={ACCOUNT_OPEN_FAILURE_MESSAGE} />
      <View style={styles.actions}>
        <ButtonGroup>
          <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
          <Button
            variant="secondary"
            icon={KeyRound}
            label="Use single sign-on"
            isLoading={signOn.isPending}
            onPress={signOn.mutate}
          />
        </ButtonGroup>
        {expiredAccount ? (
          <PostponeButton credentials={expiredAccount.credentials} />
        ) : (
          <Touchable
            aria-label="Create an account"
            onPress={() => navigation.navigate("CreateAccount", { email: getValues("email") })}
            style={styles.signUpLink}
          >
            <AppText color="textSecondary" isCentered>
              New here?{" "}
              <AppText variant="bodyStrong" color="primary">
                Create an account
              </AppText>
            </AppText>
          </Touchable>
        )}
      </View>
    </SignInLayout>
  );
}

function ButtonGroup({ children }: PropsWithChildren): ReactElement {
  return useIsLandscape() ? <ButtonRow>{children}</ButtonRow> : <Column gap={8}>{children}</Column>;
}

/** Returns to the account's local data, as does Android's back button. */
function PostponeButton({ credentials }: Pick<Account, "credentials">): ReactElement {
  const postponeSignIn = useCallback(() => {
    credentials.isReauthenticating = false;
    return true;
  }, [credentials]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === "android")
        return BackHandler.addEventListener("hardwareBackPress", postponeSignIn).remove;
    }, [postponeSignIn]),
  );

  return <Button variant="text" isCompact label="Not now" onPress={postponeSignIn} />;
}

const styles = StyleSheet.create({
  // The link's touch target overlaps the margin of the field above it.
  passwordHeader: { alignItems: "flex-end", marginTop: -8, pointerEvents: "box-none" },
  passwordHeaderText: { paddingTop: 20, paddingBottom: 6 },
  resetLink: { minHeight: TOUCH_TARGET.minimum, justifyContent: "flex-end" },
  actions: { paddingTop: 4 },
  signUpLink: { minHeight: TOUCH_TARGET.minimum, justifyContent: "center" },
});
