import { codeConfirmationSchema } from "@cropmap/contracts/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { ApiError } from "../../api/api-error.ts";
import type { CodePurpose } from "./auth-client.ts";
import type { CodeFieldProps } from "./CodeField.tsx";
import { useSignInMutation } from "./useAuthMutations.ts";

const formSchema = codeConfirmationSchema.pick({ code: true, password: true });
type FormValues = z.infer<typeof formSchema>;

interface CodeForm extends Pick<UseFormReturn<FormValues>, "control" | "setFocus"> {
  codeFieldProps: Omit<CodeFieldProps, "onComplete">;
  submitForm: () => void;
  /** Clears the code and its error, for a newly sent one. */
  resetCode: () => void;
  isSubmitting: boolean;
  /** Any failure but a rejected code, which the code field shows. */
  requestError: Error | null;
}

function getCodeRejection(error: Error | null): string | undefined {
  return error instanceof ApiError && error.code === "invalid_code" ? error.userMessage : undefined;
}

/** Confirms an e-mailed code together with a password, and signs in. A rejected code is cleared. */
export function useCodeForm(
  purpose: CodePurpose,
  { email, password = "" }: { email: string; password?: string },
): CodeForm {
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "", password },
  });
  const { field, fieldState } = useController({ control, name: "code" });
  const confirmation = useSignInMutation((client, values: FormValues) =>
    client.confirmCode(purpose, { email, ...values }),
  );
  const { isPending, error } = confirmation;
  const codeRejection = getCodeRejection(error);

  function clearCode(): void {
    reset((values) => ({ ...values, code: "" }), { keepFieldsRef: true });
    setFocus("code");
  }

  function confirmCode(values: FormValues): void {
    if (isPending) return;
    confirmation.mutate(values, {
      onError(failure) {
        if (getCodeRejection(failure)) clearCode();
      },
    });
  }

  return {
    control,
    setFocus,
    codeFieldProps: {
      ref: field.ref,
      value: field.value,
      onChange: field.onChange,
      errorMessage: fieldState.error?.message ?? (field.value ? undefined : codeRejection),
    },
    submitForm: () => void handleSubmit(confirmCode)(),
    resetCode() {
      confirmation.reset();
      clearCode();
    },
    isSubmitting: isPending,
    requestError: codeRejection ? null : error,
  };
}
