import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from "@cropmap/contracts/auth";
import { useEffect, useState, type ReactElement } from "react";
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
      We sent an e-mail to <AppText variant="bodyStrong">{email}</AppText>. Enter its{" "}
      {EMAIL_CODE_LENGTH}-digit code within {EMAIL_CODE_LIFETIME_MINUTES} minutes. If you can't find
      it, look in your spam.
    </AppText>
  );
}

export function ResendCodeButton({
  purpose,
  email,
}: {
  purpose: CodePurpose;
  email: string;
}): ReactElement {
  const sendCode = useSendCodeMutation(purpose);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return (
    <>
      <RequestError error={sendCode.error} />
      {sendCode.isSuccess && <Banner tone="success" title="A new code is on its way." />}
      <Button
        variant="secondary"
        isCompact
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : "Send a new code"
        }
        isDisabled={remainingSeconds > 0}
        isLoading={sendCode.isPending}
        onPress={() =>
          sendCode.mutate(email, { onSuccess: () => setRemainingSeconds(RESEND_DELAY_SECONDS) })
        }
      />
    </>
  );
}
