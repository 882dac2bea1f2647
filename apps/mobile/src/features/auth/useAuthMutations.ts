import type { AuthSession } from "@cropmap/contracts/auth";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useSession } from "../../account/SessionContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { createAuthClient, type AuthClient, type CodePurpose } from "./auth-client.ts";

/** Explains an error of `useSignInMutation` that is not an `ApiError`. */
export const ACCOUNT_OPEN_FAILURE_MESSAGE =
  "Couldn't sign in on this phone. Check that it has free space and the app is up to date.";

/** Runs `authenticate`, then opens the account of the session that it resolves with. */
export function useSignInMutation<Values = void>(
  authenticate: (client: AuthClient, values: Values) => Promise<AuthSession | null>,
): UseMutationResult<void, Error, Values> {
  const services = useServices();
  const { startSession } = useSession();
  return useMutation({
    async mutationFn(values: Values) {
      const session = await authenticate(createAuthClient(services), values);
      if (session) await startSession(session);
    },
  });
}

/** The mutation's variable is the e-mail address. */
export function useSendCodeMutation(purpose: CodePurpose): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (email: string) => createAuthClient(services).sendCode(purpose, email),
  });
}
