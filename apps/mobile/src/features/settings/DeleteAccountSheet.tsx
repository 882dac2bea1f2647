import { deleteAccountRequestSchema } from "@cropmap/contracts/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useAccount } from "../../account/AccountContext.ts";
import { useSession } from "../../account/SessionContext.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Button } from "../../ui/Button.tsx";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { EmailField } from "../auth/AuthFields.tsx";
import { RequestError } from "../auth/RequestError.tsx";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { user } = useAccount();
  const session = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      deleteAccountRequestSchema.refine(({ email }) => email === user.email, {
        path: ["email"],
        message: "That isn't this account's e-mail address.",
      }),
    ),
    defaultValues: { email: "" },
  });
  const deletion = useMutation({ mutationFn: session.deleteAccount });
  const submitForm = handleSubmit(({ email }) => deletion.mutate(email));

  return (
    <ModalSheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <>
          <RequestError error={deletion.error} />
          <Button
            variant="danger"
            label="Delete everything"
            isLoading={deletion.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        This deletes every field, mission, photo, map and note in your account and on this phone. It
        can't be undone. To confirm, type <AppText variant="bodyStrong">{user.email}</AppText>.
      </AppText>
      <EmailField
        control={control}
        name="email"
        placeholder=""
        autoComplete="off"
        textContentType="none"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </ModalSheet>
  );
}
