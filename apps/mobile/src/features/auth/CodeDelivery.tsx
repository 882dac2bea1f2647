import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from "@cropmap/contracts/auth";
import { clamp } from "es-toolkit";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Banner } from "../../ui/Banner.tsx";
import { Button } from "../../ui/Button.tsx";
import type { CodePurpose } from "./auth-client.ts";
import { RequestError } from "./RequestError.tsx";
import { useSendCodeMutation } from "./useAuthMutations.ts";

const RESEND_DELAY_SECONDS = 30;

export function CodeInstructions({ email }: { email: string }): ReactElement {
  return (
    <AppText color="textSecondary">
      Enter the {EMAIL_CODE_LENGTH}-digit code that we sent to{" "}
      <AppText variant="bodyStrong">{email}</AppText>. It works for {EMAIL_CODE_LIFETIME_MINUTES}{" "}
      minutes.
    </AppText>
  );
}

/** Counts down by the clock, because timers stop while the user is in the mail app. */
function useResendCountdown(): { remainingSeconds: number; restartCountdown: () => void } {
  const [startMillis, setStartMillis] = useState(Date.now);
  const [currentMillis, setCurrentMillis] = useState(startMillis);
  const elapsedSeconds = Math.round((currentMillis - startMillis) / 1000);
  const remainingSeconds = clamp(RESEND_DELAY_SECONDS - elapsedSeconds, 0, RESEND_DELAY_SECONDS);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentMillis(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartMillis(Date.now()) };
}

interface ResendCodeButtonProps {
  purpose: CodePurpose;
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ purpose, email, onSent }: ResendCodeButtonProps): ReactElement {
  const sendCode = useSendCodeMutation(purpose);
  const { remainingSeconds, restartCountdown } = useResendCountdown();

  function handleSuccess(): void {
    restartCountdown();
    onSent();
  }

  return (
    <>
      <RequestError error={sendCode.error} />
      {sendCode.isSuccess && <Banner tone="success" title="A new code is on its way." />}
      {remainingSeconds > 0 ? (
        <AppText variant="subtitle" color="textSecondary" isCentered style={styles.countdown}>
          No e-mail? Look in your spam.{"\n"}You can ask for a new code in {remainingSeconds} s.
        </AppText>
      ) : (
        <Button
          variant="secondary"
          label="Send a new code"
          isLoading={sendCode.isPending}
          onPress={() => sendCode.mutate(email, { onSuccess: handleSuccess })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: 8 } });
